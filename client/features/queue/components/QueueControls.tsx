import { isScheduleOpen, type AppointmentStatus, type ScheduleDetail } from '@turnwell/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Column, LiveAnnouncement, Row, StatTile } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { StaffStatusLine } from '@/features/schedules/components/ScheduleStatusLine';
import { useWrite } from '@/shared/hooks/useWrite';
import { useHasJustChanged } from '../hooks/useHasJustChanged';
import { callNext, changeScheduleStatus } from '../services/queue.service';
import { FinishEstimateNotice } from './FinishEstimateNotice';
import { NextCard } from './NextCard';
import { NowServingCard } from './NowServingCard';
import { PauseSheet } from './PauseSheet';
import { UndoBar } from './UndoBar';

function PauseButton({ detail: { schedule } }: { detail: ScheduleDetail }): ReactNode {
  const [isPausing, setIsPausing] = useState(false);
  const resume = useWrite(() => changeScheduleStatus(schedule, { status: 'running' }));
  return (
    <>
      {schedule.status === 'delayed' ? (
        <Button
          label="Resume"
          icon="play"
          variant="primary"
          isCompact
          isWrite
          isLoading={resume.isPending}
          onPress={resume.mutate}
        />
      ) : (
        <Button label="Pause" icon="pause" isCompact isWrite onPress={() => setIsPausing(true)} />
      )}
      {isPausing && <PauseSheet schedule={schedule} onClose={() => setIsPausing(false)} />}
    </>
  );
}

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
        <Row>
          <Column isFlexible>
            <StaffStatusLine schedule={schedule} />
          </Column>
          {isOpen && <PauseButton detail={detail} />}
        </Row>
        <FinishEstimateNotice schedule={schedule} />
        <Row>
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
