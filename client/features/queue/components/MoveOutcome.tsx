import {
  formatCount,
  type Appointment,
  type Schedule,
  type TransferResult,
} from '@turnwell/domain';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { formatScheduleTime } from '@/features/schedules/scheduleLabels';
import { TellPatientsList } from '@/features/tickets/components/TellPatientsList';

interface MoveOutcomeProps {
  requested: Appointment[];
  target: Schedule;
  result: TransferResult;
}

export function MoveOutcome({
  requested,
  target,
  result: { transferred, rejected },
}: MoveOutcomeProps): ReactNode {
  const rejectionLines = rejected.map(
    ({ appointmentId, message }) =>
      `${requested.find(({ id }) => id === appointmentId)?.patient.name}: ${message}`,
  );
  return (
    <>
      {transferred.length > 0 && (
        <Notice
          tone="success"
          message={`Now with ${target.doctorName}, ${formatScheduleTime(target)}`}
        />
      )}
      {rejected.length > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(rejected.length, 'patient')} stayed here`}
          message={rejectionLines.join('\n')}
        />
      )}
      {transferred.length > 0 && (
        <TellPatientsList
          change="moved"
          groups={[{ schedule: target, appointments: transferred }]}
        />
      )}
    </>
  );
}
