import { isScheduleOpen, type AppointmentStatus, type ScheduleDetail } from '@turnwell/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Column, LiveAnnouncement, Row, StatTile } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { useWrite } from '@/shared/hooks/useWrite';
import { useHasJustChanged } from '../hooks/useHasJustChanged';
import { callNext } from '../services/queue.service';
import { FinishEstimateNotice } from './FinishEstimateNotice';
import { NextCard } from './NextCard';
import { NowServingCard } from './NowServingCard';
import { QueueStatusRow } from './QueueStatusRow';
import { UndoBar } from './UndoBar';

export function QueueControls({ detail }: { detail: ScheduleDetail }): ReactNode {
  const { schedule, appointments, nowServingAppointment } = detail;
  const isOpen = isScheduleOpen(schedule.status);
  const call = useWrite(callNext);
  const hasJustChanged = useHasJustChanged(nowServingAppointment?.id);
  const countStatus = (expected: AppointmentStatus): number =>
    appointments.filter(({ status }) => status === expected).length;

  return (
    <Column gap="none" isFlexible>
      <LiveAnnouncement
        message={
          nowServingAppointment ? `Token ${nowServingAppointment.token} is with the doctor` : ''
        }
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.section}>
        <NowServingCard queue={detail} isLocked={hasJustChanged || call.isPending} />
        <NextCard queue={detail} />
        <QueueStatusRow detail={detail} />
        <FinishEstimateNotice schedule={schedule} />
        <Row isWrapping>
          <StatTile icon="clock" label="Waiting" value={countStatus('arrived')} />
          <StatTile icon="check-circle" label="Seen" value={countStatus('finished')} />
          <StatTile icon="calendar" label="Expected" value={countStatus('booked')} />
        </Row>
        <Button
          label="All appointments"
          icon="list"
          onPress={() => router.push(`/schedules/${schedule.id}`)}
        />
      </ScrollView>
      {isOpen && (
        <Column style={styles.section}>
          <UndoBar scheduleId={schedule.id} />
          <Button
            label="Call next"
            icon="arrow-right-circle"
            variant="main"
            isWrite
            isLoading={call.isPending}
            isDisabled={hasJustChanged}
            onPress={() => call.mutate(detail)}
          />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, paddingVertical: spacing.sm } });
