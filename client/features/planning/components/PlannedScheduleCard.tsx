import { formatDate, formatWindow, isOvernight, type Schedule } from '@turnwell/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Button, Card, Row, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import {
  formatOccupancy,
  formatScheduleTime,
  getScheduleBadge,
} from '@/features/schedules/scheduleLabels';

interface PlannedScheduleCardProps {
  schedule: Schedule;
  onDelete: (schedule: Schedule) => void;
}

export function PlannedScheduleCard({ schedule, onDelete }: PlannedScheduleCardProps): ReactNode {
  const { id, date, doctorName, status, seriesId } = schedule;
  const description = `${formatScheduleTime(schedule)}, ${doctorName}`;
  return (
    <Card gap="none" style={styles.card}>
      <Touchable style={styles.summary} onPress={() => router.push(`/schedules/${id}`)}>
        <Text variant="strong">{formatDate(date, 'withYear')}</Text>
        <Text variant="small" isSecondary numberOfLines={2}>
          {formatWindow(schedule)}
          {isOvernight(schedule) && ' next day'} · {doctorName}
        </Text>
        <Row gap="xs" isWrapping>
          <Text variant="small" isSecondary>
            {formatOccupancy(schedule)}
            {seriesId && ' · Weekly'}
          </Text>
          {status !== 'scheduled' && <Badge {...getScheduleBadge(schedule)} />}
        </Row>
      </Touchable>
      {status !== 'cancelled' && (
        <Button
          label={`Edit ${description}`}
          icon="edit-2"
          variant="ghost"
          isIconOnly
          onPress={() => router.push(`/manage/schedules/${id}`)}
        />
      )}
      <Button
        label={`Delete ${description}`}
        icon="trash-2"
        variant="ghost"
        isIconOnly
        isWrite
        onPress={() => onDelete(schedule)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.none,
    paddingRight: spacing.xs,
  },
  summary: { flex: 1, paddingVertical: spacing.sm },
});
