import { addDays, isScheduleOpen, type Schedule } from '@turnwell/domain';
import { dateSchema } from '@turnwell/domain/inputs';
import { useState, type ReactNode } from 'react';
import { LoadMoreButton, QueryView } from '@/components/layout';
import { Column, DateTimeField, Notice, RadioCards } from '@/components/ui';
import { useNow } from '@/shared/hooks/useNow';
import { useClinicToday } from '@/shared/session/membership';
import { useSchedulesFrom } from '../hooks/useSchedules';
import { formatOccupancy, formatScheduleTime } from '../scheduleLabels';
import { DoctorFilter } from './DoctorFilter';

interface SchedulePickerProps {
  selectedId: string | undefined;
  excludedIds?: string[];
  onSelect: (schedule: Schedule) => void;
}

/** Chooses an open schedule on or after any date. */
export function SchedulePicker({
  selectedId,
  excludedIds,
  onSelect,
}: SchedulePickerProps): ReactNode {
  const today = useClinicToday();
  const now = useNow();
  const [typedDate, setTypedDate] = useState(today);
  const [doctorId, setDoctorId] = useState<string | null>(null);
  const fromDate = dateSchema.safeParse(typedDate).data ?? today;
  // The day before is read too, for an overnight schedule that is still under way.
  const query = useSchedulesFrom(addDays(fromDate, -1), doctorId);
  const isOffered = ({ id, status, date, endsAt }: Schedule): boolean =>
    isScheduleOpen(status) &&
    !excludedIds?.includes(id) &&
    (date >= fromDate || (fromDate === today && Date.parse(endsAt) > now));

  return (
    <Column>
      <DateTimeField label="From date" mode="date" value={typedDate} onChange={setTypedDate} />
      <DoctorFilter doctorId={doctorId} onChange={setDoctorId} />
      <QueryView query={{ ...query, data: query.data?.filter(isOffered) }}>
        {(schedules) =>
          schedules.length === 0 ? (
            <Notice message="No open schedule from this date. Choose another date, or ask the owner to add one." />
          ) : (
            <RadioCards
              label="Schedule"
              value={schedules.find(({ id }) => id === selectedId)}
              onChange={onSelect}
              choices={schedules.map((schedule) => ({
                value: schedule,
                label: formatScheduleTime(schedule),
                description: `${schedule.doctorName} · ${formatOccupancy(schedule)}`,
              }))}
            />
          )
        }
      </QueryView>
      <LoadMoreButton query={query} />
    </Column>
  );
}
