import { DEFAULT_PAUSE_MINUTES, type Schedule } from '@turnwell/domain';
import { pauseSchema } from '@turnwell/domain/inputs';
import type { ReactNode } from 'react';
import { FormSheet, useServerForm } from '@/components/form';
import { pauseSchedule } from '../services/queue.service';
import { DelayFields } from './DelayFields';

export function PauseSheet({
  schedule,
  onClose,
}: {
  schedule: Schedule;
  onClose: () => void;
}): ReactNode {
  const form = useServerForm({
    schema: pauseSchema,
    defaultValues: { delayMinutes: DEFAULT_PAUSE_MINUTES, statusNote: '' },
    save: (input) => pauseSchedule(schedule, input).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title="Pause the queue"
      subtitle="Boards and tickets will show the delay."
      submitLabel="Pause queue"
      onClose={onClose}
    >
      <DelayFields />
    </FormSheet>
  );
}
