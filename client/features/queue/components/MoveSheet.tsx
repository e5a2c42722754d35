import {
  formatCount,
  listAppointmentTransitions,
  type Appointment,
  type Schedule,
} from '@turnwell/domain';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button, Checkbox, Column, Notice, Sheet, Text } from '@/components/ui';
import { SchedulePicker } from '@/features/schedules/components/SchedulePicker';
import { formatScheduleTime } from '@/features/schedules/scheduleLabels';
import { describeWriteError } from '@/shared/api/errors';
import { transferAppointments } from '../services/queue.service';
import { MoveOutcome } from './MoveOutcome';

interface MoveSheetProps {
  schedule: Schedule;
  /** Those that are booked or arrived are offered, all selected at first. */
  appointments: Appointment[];
  /** Other schedules that must not be offered as the target. */
  excludedIds?: string[];
  onClose: () => void;
}

export function listMovableAppointments(appointments: Appointment[]): Appointment[] {
  return appointments.filter(
    ({ status }) => listAppointmentTransitions(status, 'transfer').length > 0,
  );
}

interface PatientChecklistProps {
  appointments: Appointment[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

function PatientChecklist({
  appointments,
  selectedIds,
  onChange,
}: PatientChecklistProps): ReactNode {
  return (
    <Column gap="none">
      <Checkbox
        label="Everyone"
        isChecked={appointments.every(({ id }) => selectedIds.includes(id))}
        onChange={(isChecked) => onChange(isChecked ? appointments.map(({ id }) => id) : [])}
      />
      {appointments.map(({ id, token, patient }) => (
        <Checkbox
          key={id}
          label={`${token} · ${patient.name}`}
          isChecked={selectedIds.includes(id)}
          onChange={(isChecked) =>
            onChange(
              isChecked ? [...selectedIds, id] : selectedIds.filter((otherId) => otherId !== id),
            )
          }
        />
      ))}
    </Column>
  );
}

/** Three steps: who (skipped for one patient), where to, and the outcome. */
export function MoveSheet({
  schedule,
  appointments,
  excludedIds = [],
  onClose,
}: MoveSheetProps): ReactNode {
  const movable = listMovableAppointments(appointments);
  const [selectedIds, setSelectedIds] = useState(movable.map(({ id }) => id));
  const [isChoosingPatients, setIsChoosingPatients] = useState(movable.length > 1);
  const [target, setTarget] = useState<Schedule>();
  const [hasArrived, setHasArrived] = useState(false);
  const selected = movable.filter(({ id }) => selectedIds.includes(id));
  const move = useMutation({
    mutationFn: async (targetSchedule: Schedule) => ({
      requested: selected,
      target: targetSchedule,
      result: await transferAppointments(schedule, {
        appointmentIds: selected.map(({ id }) => id),
        targetScheduleId: targetSchedule.id,
        hasArrived,
      }),
    }),
  });

  if (move.data) {
    return (
      <Sheet
        title={`${formatCount(move.data.result.transferred.length, 'patient')} moved`}
        onClose={onClose}
        footer={<Button label="Done" variant="primary" onPress={onClose} />}
      >
        <MoveOutcome {...move.data} />
      </Sheet>
    );
  }
  if (isChoosingPatients) {
    return (
      <Sheet
        title="Who moves?"
        subtitle={schedule.doctorName}
        onClose={onClose}
        footer={
          <Button
            label="Choose schedule"
            variant="main"
            isDisabled={selected.length === 0}
            onPress={() => setIsChoosingPatients(false)}
          />
        }
      >
        <PatientChecklist
          appointments={movable}
          selectedIds={selectedIds}
          onChange={setSelectedIds}
        />
      </Sheet>
    );
  }

  const absentCount = selected.filter(({ status }) => status === 'booked').length;
  const footer = (
    <>
      {move.error && (
        <Notice
          tone="danger"
          message={describeWriteError(move.error, {
            not_found: 'Some of these patients have already been moved or removed.',
          })}
        />
      )}
      <Checkbox label="Still waiting here" isChecked={hasArrived} onChange={setHasArrived} />
      {hasArrived && absentCount > 0 && (
        <Text variant="small" isSecondary>
          This also checks in {formatCount(absentCount, 'patient')} who had not arrived.
        </Text>
      )}
      <Button
        label={`Move ${formatCount(selected.length, 'patient')}`}
        variant="main"
        isWrite
        isDisabled={!target || selected.length === 0}
        isLoading={move.isPending}
        onPress={() => target && move.mutate(target)}
      />
    </>
  );
  return (
    <Sheet
      title="Move to"
      subtitle={
        target ? `${target.doctorName}, ${formatScheduleTime(target)}` : 'Choose an open schedule'
      }
      onClose={onClose}
      footer={footer}
    >
      <SchedulePicker
        selectedId={target?.id}
        excludedIds={[schedule.id, ...excludedIds]}
        onSelect={setTarget}
      />
    </Sheet>
  );
}
