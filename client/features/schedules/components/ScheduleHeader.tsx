import { listScheduleTransitions, type ScheduleDetail } from '@turnwell/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, Card, ProgressBar, Row, Text } from '@/components/ui';
import { listMovableAppointments, MoveSheet } from '@/features/queue/components/MoveSheet';
import { ScheduleStatusSheet } from '@/features/queue/components/ScheduleStatusSheet';
import {
  getOutcomeLabel,
  StatusOutcomeSheet,
} from '@/features/queue/components/StatusOutcomeSheet';
import { formatOccupancy } from '../scheduleLabels';
import { StaffStatusLine } from './ScheduleStatusLine';

export function ScheduleHeader({ detail }: { detail: ScheduleDetail }): ReactNode {
  const [openSheet, setOpenSheet] = useState<'status' | 'move' | 'outcome' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { schedule, appointments } = detail;
  const outcomeLabel = getOutcomeLabel(detail);
  return (
    <Card gap="sm">
      <Row justify="space-between" isWrapping>
        <StaffStatusLine schedule={schedule} />
        <Text variant="small" isSecondary>
          {formatOccupancy(schedule)} · {schedule.waitingCount} waiting
        </Text>
      </Row>
      {schedule.statusNote && <Text variant="small">{schedule.statusNote}</Text>}
      <ProgressBar ratio={schedule.bookedCount / schedule.capacity} />
      <Row isWrapping>
        {listScheduleTransitions(schedule).length > 0 && (
          <Button
            label="Status"
            accessibilityLabel="Change status"
            icon="sliders"
            isCompact
            isFlexible
            isWrite
            onPress={() => setOpenSheet('status')}
          />
        )}
        {listMovableAppointments(appointments).length > 0 && (
          <Button
            label="Move"
            icon="corner-up-right"
            isCompact
            isFlexible
            isWrite
            onPress={() => setOpenSheet('move')}
          />
        )}
        <Button
          label="Board"
          accessibilityLabel="Queue board"
          icon="monitor"
          isCompact
          isFlexible
          onPress={() => router.push(`/board/${schedule.clinicId}/${schedule.doctorId}`)}
        />
        {outcomeLabel && (
          <Button
            label={outcomeLabel}
            isCompact
            isFlexible
            onPress={() => setOpenSheet('outcome')}
          />
        )}
      </Row>
      {openSheet === 'status' && (
        <ScheduleStatusSheet
          detail={detail}
          onSaved={(saved) =>
            setOpenSheet(getOutcomeLabel({ schedule: saved, appointments }) ? 'outcome' : null)
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'outcome' && <StatusOutcomeSheet outcome={detail} onClose={closeSheet} />}
      {openSheet === 'move' && (
        <MoveSheet schedule={schedule} appointments={appointments} onClose={closeSheet} />
      )}
    </Card>
  );
}
