import { formatCount, type Absence } from '@turnwell/domain';
import { useState, type ReactNode } from 'react';
import { Button, EmptyState, ListRow, RowGroup, Section } from '@/components/ui';
import { listMovableAppointments, MoveSheet } from '@/features/queue/components/MoveSheet';
import { formatScheduleTime } from '@/features/schedules/scheduleLabels';
import { describeAbsence } from '../absenceLabels';

function describePatients({ appointments }: Absence['schedules'][number]): string {
  if (appointments.length === 0) return 'Nobody booked';
  const names = appointments.map(({ patient }) => patient.name).join(', ');
  return `${formatCount(appointments.length, 'patient')}: ${names}`;
}

export function AbsencePreview({ absence }: { absence: Absence }): ReactNode {
  const { schedules: groups } = absence;
  const [sourceId, setSourceId] = useState<string | null>(null);
  const sourceGroup = groups.find(({ schedule }) => schedule.id === sourceId);
  if (groups.length === 0) {
    return (
      <EmptyState
        icon="check"
        title="Nothing to cancel"
        message="This doctor has no open schedule on these days. Check the dates."
      />
    );
  }

  return (
    <Section title={describeAbsence(absence)}>
      <RowGroup>
        {groups.map((group) => (
          <ListRow
            key={group.schedule.id}
            title={formatScheduleTime(group.schedule)}
            subtitle={describePatients(group)}
            trailing={
              listMovableAppointments(group.appointments).length > 0 && (
                <Button
                  label="Move"
                  accessibilityLabel={`Move patients of ${formatScheduleTime(group.schedule)}`}
                  isCompact
                  isWrite
                  onPress={() => setSourceId(group.schedule.id)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      {sourceGroup && (
        <MoveSheet
          {...sourceGroup}
          excludedIds={groups.map(({ schedule }) => schedule.id)}
          onClose={() => setSourceId(null)}
        />
      )}
    </Section>
  );
}
