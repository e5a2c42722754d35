import { isScheduleOpen, type Board } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '@/components/ui';
import { radius, spacing } from '@/constants/tokens';
import { useLocale } from '@/shared/i18n/LocaleView';
import type { TileLayout } from '../boardLayout';
import { describeStatus } from '../boardText';
import { getStatusColor, getTileColors } from '../boardTokens';
import { BoardText, ScaleContext } from './BoardText';
import { TileFooter } from './TileFooter';
import { TileHeader } from './TileHeader';
import { TileTokens } from './TileTokens';

interface BoardTileProps {
  board: Board;
  layout: TileLayout;
  digitCount: number;
  isHighlighted: boolean;
}

export function BoardTile(props: BoardTileProps): ReactNode {
  const { t } = useLocale();
  const { board, layout, isHighlighted } = props;
  const { doctorName, schedule } = board;
  const { width, height, scale, isStacked } = layout;
  const colors = getTileColors(isHighlighted);

  return (
    <ScaleContext value={scale}>
      <View
        role="group"
        aria-label={doctorName}
        style={{
          width,
          height,
          overflow: 'hidden',
          borderRadius: radius.lg * scale,
          backgroundColor: colors.background,
        }}
      >
        <TileHeader doctorName={doctorName} layout={layout} isHighlighted={isHighlighted} />
        <Column
          isFlexible
          style={{
            gap: (isStacked ? spacing.md : spacing.sm) * scale,
            padding: spacing.md * scale,
            paddingTop: spacing.sm * scale,
          }}
        >
          {schedule && isScheduleOpen(schedule.status) ? (
            <TileTokens {...props} />
          ) : (
            <Column isFlexible justify="center">
              <BoardText
                variant="title"
                color={schedule ? getStatusColor(schedule.status) : colors.secondary}
                numberOfLines={3}
                isCentered
              >
                {schedule ? describeStatus(schedule, board).label : t('board.noClinic')}
              </BoardText>
            </Column>
          )}
          {schedule && (
            <TileFooter board={board} schedule={schedule} isHighlighted={isHighlighted} />
          )}
        </Column>
      </View>
    </ScaleContext>
  );
}
