import { isScheduleOpen, type Board, type PublicSchedule } from '@turnwell/domain';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui';
import { brandColors } from '@/constants/colors';
import { radius, spacing } from '@/constants/tokens';
import { formatRoom } from '@/shared/i18n/format';
import { describeStatus } from '../boardText';
import { boardSizes, getStatusColor, getTileColors } from '../boardTokens';
import { BoardText, ScaleContext } from './BoardText';

const MAX_LARGE_ROOM_LENGTH = 11;

interface TileFooterProps {
  board: Board;
  schedule: PublicSchedule;
  isHighlighted: boolean;
}

/** The room, and the schedule's status and delay. */
export function TileFooter({ board, schedule, isHighlighted }: TileFooterProps): ReactNode {
  const scale = use(ScaleContext);
  const colors = getTileColors(isHighlighted);
  const { label, detail } = describeStatus(schedule, board);
  const room = board.room && formatRoom(board.room, board.language);
  return (
    <Row align="stretch" style={{ height: boardSizes.statusRow * scale }}>
      {room ? (
        <View
          style={[
            styles.room,
            { paddingHorizontal: spacing.md * scale, borderRadius: radius.sm * scale },
          ]}
        >
          <BoardText
            variant={room.length > MAX_LARGE_ROOM_LENGTH ? 'label' : 'heading'}
            color={brandColors.navy}
            numberOfLines={2}
          >
            {room}
          </BoardText>
        </View>
      ) : null}
      <View style={styles.status}>
        {isScheduleOpen(schedule.status) && (
          <BoardText
            variant="strong"
            color={isHighlighted ? colors.text : getStatusColor(schedule.status)}
          >
            {label}
          </BoardText>
        )}
        <BoardText variant="label" color={colors.secondary}>
          {detail}
        </BoardText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  room: { flexShrink: 1, justifyContent: 'center', backgroundColor: brandColors.onNavy },
  status: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'center' },
});
