import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '@/components/ui';
import { useElementSize } from '../hooks/useElementSize';

/** Upper bound of a bold digit's width in the system fonts, relative to the font size. */
const DIGIT_WIDTH_RATIO = 0.7;
const LINE_HEIGHT_RATIO = 1.2;

interface TokenFigureProps {
  token: number | null;
  /** The digits to leave space for, so that neighbouring figures have one size. */
  digitCount: number;
  color: string;
  /** The largest font size, relative to the view's height. */
  heightRatio: number;
  style?: StyleProp<ViewStyle>;
}

/** A token as large as the free space of its parent allows. */
export function TokenFigure({
  token,
  digitCount,
  color,
  heightRatio,
  style,
}: TokenFigureProps): ReactNode {
  const [size, handleLayout] = useElementSize();
  const fontSize = size
    ? Math.min(size.height * heightRatio, size.width / (digitCount * DIGIT_WIDTH_RATIO))
    : 0;
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  return (
    <View onLayout={handleLayout} style={[styles.frame, style]}>
      {fontSize > 0 && (
        <Text
          variant="hero"
          color={color}
          isCentered
          allowFontScaling={false}
          style={[styles.figure, { fontSize, lineHeight, height: lineHeight }]}
        >
          {token ?? '–'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  // The line is taller than the frame; only its empty margins overflow.
  figure: { position: 'absolute', width: '100%', pointerEvents: 'none' },
});
