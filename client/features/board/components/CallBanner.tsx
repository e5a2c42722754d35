import type { Board } from '@turnwell/domain';
import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui';
import { radius, spacing } from '@/constants/tokens';
import { useLocale } from '@/shared/i18n/LocaleView';
import { describeDestination } from '../boardText';
import { getTileColors } from '../boardTokens';
import { useScreenScale } from '../hooks/useScreenScale';
import { BoardIcon } from './BoardIcon';
import { BoardText, ScaleContext } from './BoardText';

/** The call being announced. Screen readers get it from the live announcement instead. */
export function CallBanner({ call }: { call: Board }): ReactNode {
  const scale = use(ScaleContext);
  const { isPhone } = useScreenScale();
  const { direction } = useLocale();
  const { background, text } = getTileColors(true);
  return (
    <Row
      aria-hidden
      isFlexible
      justify="center"
      style={{
        gap: spacing.lg * scale,
        paddingHorizontal: spacing.lg * scale,
        borderRadius: radius.lg * scale,
        backgroundColor: background,
      }}
    >
      <BoardText variant="call" color={text} style={styles.fixed}>
        {call.nowServingToken}
      </BoardText>
      <BoardIcon name={direction === 'rtl' ? 'arrow-left' : 'arrow-right'} color={text} />
      <BoardText
        variant={isPhone ? 'heading' : 'display'}
        color={text}
        numberOfLines={isPhone ? 2 : 1}
      >
        {describeDestination(call)}
      </BoardText>
    </Row>
  );
}

const styles = StyleSheet.create({ fixed: { flexShrink: 0 } });
