import { useMutation } from '@tanstack/react-query';
import type { Schedule } from '@turnwell/domain';
import { useState, type ReactNode } from 'react';
import { Button, Notice, RadioCards, Sheet, Text } from '@/components/ui';
import { formatScheduleTime } from '@/features/schedules/scheduleLabels';
import { describeError } from '@/shared/api/errors';
import { useOutcomeReport } from '../hooks/useOutcomeReport';
import { SCOPE_CHOICES, type SeriesScope } from '../scheduleForms';
import { deleteSchedules } from '../services/planning.service';

interface DeleteScheduleSheetProps {
  schedule: Schedule;
  onClose: () => void;
}

export function DeleteScheduleSheet({ schedule, onClose }: DeleteScheduleSheetProps): ReactNode {
  const [scope, setScope] = useState<SeriesScope>('single');
  const { reportOutcome, outcomeSheet } = useOutcomeReport(onClose);
  const deletion = useMutation({
    mutationFn: () => deleteSchedules(schedule, scope),
    onSuccess: reportOutcome,
  });
  const selectScope = (selected: SeriesScope): void => {
    if (deletion.isError) deletion.reset();
    setScope(selected);
  };
  if (outcomeSheet) return outcomeSheet;

  return (
    <Sheet
      title="Delete schedule?"
      subtitle={`${formatScheduleTime(schedule)} · ${schedule.doctorName}`}
      onClose={onClose}
      footer={
        <>
          {deletion.error && <Notice tone="danger" message={describeError(deletion.error)} />}
          <Button
            label={scope === 'single' ? 'Delete schedule' : 'Delete schedules'}
            variant="danger"
            isWrite
            isLoading={deletion.isPending}
            onPress={deletion.mutate}
          />
        </>
      }
    >
      {schedule.seriesId && (
        <RadioCards label="Delete" choices={SCOPE_CHOICES} value={scope} onChange={selectScope} />
      )}
      <Text>
        This cannot be undone. A schedule with appointments is kept; open it to cancel it instead.
      </Text>
    </Sheet>
  );
}
