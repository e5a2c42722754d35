import { isAppointmentOpen, type Appointment, type ScheduleDetail } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { Button, Sheet } from '@/components/ui';
import { ScheduleSummary } from '@/features/reports/components/ScheduleSummary';
import { getScheduleBadge } from '@/features/schedules/scheduleLabels';
import { TellPatientsList } from '@/features/tickets/components/TellPatientsList';

type StatusOutcome = Pick<ScheduleDetail, 'schedule' | 'appointments'>;

/** The open appointments, and those that were cancelled in the same change as the schedule. */
function listAffectedAppointments({ schedule, appointments }: StatusOutcome): Appointment[] {
  if (schedule.status !== 'delayed' && schedule.status !== 'cancelled') return [];
  return appointments.filter(
    ({ status, updatedAt }) =>
      isAppointmentOpen(status) ||
      (schedule.status === 'cancelled' && updatedAt === schedule.updatedAt),
  );
}

/** What follows the schedule's status: its summary, patients to tell, or nothing. */
export function getOutcomeLabel(outcome: StatusOutcome): string | null {
  if (outcome.schedule.status === 'completed') return 'Summary';
  return listAffectedAppointments(outcome).length > 0 ? 'Tell patients' : null;
}

export function StatusOutcomeSheet({
  outcome,
  onClose,
}: {
  outcome: StatusOutcome;
  onClose: () => void;
}): ReactNode {
  const { schedule } = outcome;
  return (
    <Sheet
      title={`Schedule ${getScheduleBadge(schedule).label.toLowerCase()}`}
      subtitle={schedule.doctorName}
      onClose={onClose}
      footer={<Button label="Done" variant="primary" onPress={onClose} />}
    >
      {schedule.status === 'completed' && <ScheduleSummary schedule={schedule} />}
      {(schedule.status === 'delayed' || schedule.status === 'cancelled') && (
        <TellPatientsList
          change={schedule.status}
          groups={[{ schedule, appointments: listAffectedAppointments(outcome) }]}
        />
      )}
    </Sheet>
  );
}
