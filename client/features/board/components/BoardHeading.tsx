import { getZonedTime, type Lobby } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui';
import { brandColors } from '@/constants/colors';
import { useServerNow } from '../hooks/useServerNow';
import { BoardText } from './BoardText';

/** The clinic's name and time. */
export function BoardHeading({
  lobby,
  receivedAt,
}: {
  lobby: Lobby;
  receivedAt: number;
}): ReactNode {
  const now = useServerNow(lobby.updatedAt, receivedAt);
  return (
    <Row isFlexible justify="space-between">
      <BoardText role="heading" variant="title">
        {lobby.clinicName}
      </BoardText>
      <BoardText variant="title" color={brandColors.onNavySecondary} style={styles.clock}>
        {getZonedTime(now, lobby.timezone)}
      </BoardText>
    </Row>
  );
}

const styles = StyleSheet.create({ clock: { flexShrink: 0, fontVariant: ['tabular-nums'] } });
