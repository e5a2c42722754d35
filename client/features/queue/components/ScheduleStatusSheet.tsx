import {
  DEFAULT_PAUSE_MINUTES,
  formatCount,
  isAppointmentOpen,
  listScheduleTransitions,
  type Schedule,
  type ScheduleDetail,
  type ScheduleStatus,
} from '@turnwell/domain';
import { scheduleStatusSchema } from '@turnwell/domain/inputs';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChoiceField, FormSheet, FormTextField, useServerForm } from '@/components/form';
import { Button, Notice } from '@/components/ui';
import { SCHEDULE_STATUS_BADGES } from '@/features/schedules/scheduleLabels';
import { changeScheduleStatus } from '../services/queue.service';
import { DelayFields } from './DelayFields';
import { listMovableAppointments, MoveSheet } from './MoveSheet';

interface ScheduleStatusSheetProps {
  detail: ScheduleDetail;
  onSaved: (schedule: Schedule) => void;
  onClose: () => void;
}

const SUBMIT_LABELS: Partial<Record<ScheduleStatus, string>> = {
  completed: 'Complete schedule',
  cancelled: 'Cancel schedule',
};

function describeOpenPatients({ appointments }: ScheduleDetail): string {
  const openCount = appointments.filter(({ status }) => isAppointmentOpen(status)).length;
  return `${formatCount(openCount, 'patient')} still open`;
}

function CancellationFields({ detail }: { detail: ScheduleDetail }): ReactNode {
  const [isMoving, setIsMoving] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        title={describeOpenPatients(detail)}
        message="Every open appointment is cancelled too. This cannot be undone."
      />
      {listMovableAppointments(detail.appointments).length > 0 && (
        <Button
          label="Move patients first"
          icon="corner-up-right"
          isWrite
          onPress={() => setIsMoving(true)}
        />
      )}
      <FormTextField name="statusNote" label="Reason" hint="Only staff see this." />
      {isMoving && <MoveSheet {...detail} onClose={() => setIsMoving(false)} />}
    </>
  );
}

export function ScheduleStatusSheet({
  detail,
  onSaved,
  onClose,
}: ScheduleStatusSheetProps): ReactNode {
  const { schedule } = detail;
  const form = useServerForm({
    schema: scheduleStatusSchema,
    defaultValues: {
      status: undefined,
      delayMinutes: schedule.delayMinutes ?? DEFAULT_PAUSE_MINUTES,
      statusNote: '',
    },
    save: async ({ status, delayMinutes, statusNote }) => {
      const hasNote = status === 'delayed' || status === 'cancelled';
      const queue = await changeScheduleStatus(schedule, {
        status,
        delayMinutes,
        statusNote: hasNote ? statusNote : null,
      });
      onSaved(queue.schedule);
    },
  });
  const status = useWatch({ control: form.control, name: 'status' });
  const choices = listScheduleTransitions(schedule).map((value) => ({
    value,
    label: SCHEDULE_STATUS_BADGES[value].label,
  }));

  return (
    <FormSheet
      form={form}
      title="Schedule status"
      subtitle={schedule.doctorName}
      submitLabel={SUBMIT_LABELS[status]}
      isDestructive={status === 'cancelled'}
      onClose={onClose}
    >
      <FormChoiceField
        name="status"
        label="New status"
        choices={choices}
        hint={
          schedule.nowServingAppointmentId
            ? 'To complete it, finish the consultation first.'
            : undefined
        }
      />
      {(status === 'delayed' || form.formState.errors.delayMinutes) && <DelayFields />}
      {status === 'completed' && (
        <Notice
          title={describeOpenPatients(detail)}
          message="Appointments stay as they are, and you can reopen the schedule."
        />
      )}
      {status === 'cancelled' && <CancellationFields detail={detail} />}
    </FormSheet>
  );
}
