import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { goBack } from '@/components/layout';
import { Button, Column, Row } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/shared/i18n/LocaleView';
import { boardSizes } from '../boardTokens';
import { useScreenScale } from '../hooks/useScreenScale';
import { ScaleContext } from './BoardText';

export function BoardFrame({
  header,
  children,
}: {
  header?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { t, direction } = useLocale();
  const { scale } = useScreenScale();
  const gap = spacing.sm * scale + spacing.xs;
  return (
    <ScaleContext value={scale}>
      <SafeAreaView style={styles.frame}>
        <Column
          isFlexible
          style={{ gap, paddingVertical: gap, paddingHorizontal: spacing.xl * scale }}
        >
          <Row style={{ height: boardSizes.header * scale, gap: spacing.lg * scale }}>
            <Button
              label={t('board.back')}
              icon={direction === 'rtl' ? 'arrow-right' : 'arrow-left'}
              variant="onNavy"
              isIconOnly
              onPress={goBack}
            />
            {header}
          </Row>
          {children}
        </Column>
      </SafeAreaView>
    </ScaleContext>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
