import type { Appointment, Schedule } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/layout';
import { Column, RowGroup, Section, Text } from '@/components/ui';
import { formatScheduleTime } from '@/features/schedules/scheduleLabels';
import { useLinkSettings } from '../hooks/useLinkSettings';
import { buildTicketMessage, type ScheduleChange } from '../ticketMessage';
import { PatientContactRow } from './PatientContactRow';

interface TellPatientsListProps {
  change: ScheduleChange;
  /** For `moved`, `schedule` is the target and `appointments` hold their new tokens. */
  groups: { schedule: Schedule; appointments: Appointment[] }[];
}

export function TellPatientsList({ change, groups }: TellPatientsListProps): ReactNode {
  const settingsQuery = useLinkSettings();
  const affectedGroups = groups.filter(({ appointments }) => appointments.length > 0);
  return (
    <Section title="Tell patients">
      {affectedGroups.length === 0 ? (
        <Text isSecondary>No patients are affected.</Text>
      ) : (
        <QueryView query={settingsQuery}>
          {(settings) =>
            affectedGroups.map(({ schedule, appointments }) => (
              <Column key={schedule.id}>
                <Text variant="smallStrong">
                  {change === 'moved' && 'Moved to '}
                  {schedule.doctorName} · {formatScheduleTime(schedule)}
                </Text>
                <RowGroup>
                  {appointments.map((appointment) => (
                    <PatientContactRow
                      key={appointment.id}
                      appointment={appointment}
                      message={buildTicketMessage(change, { ...settings, schedule, appointment })}
                    />
                  ))}
                </RowGroup>
              </Column>
            ))
          }
        </QueryView>
      )}
    </Section>
  );
}
