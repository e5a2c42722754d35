import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius } from '@/constants/tokens';
import { createQrSymbol, QR_COLORS } from '../qrSymbol';

const SIDE_LENGTH = 240;

export function QrCode({ url, label }: { url: string; label: string }): ReactNode {
  const { viewBox, path } = useMemo(() => createQrSymbol(url), [url]);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={SIDE_LENGTH} height={SIDE_LENGTH} viewBox={viewBox}>
        <Path d={path} fill={QR_COLORS.dark} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: radius.md, backgroundColor: QR_COLORS.light },
});
