import { MAX_DELAY_MINUTES, MIN_DELAY_MINUTES } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { FormChoiceField, FormNumberField, FormTextField } from '@/components/form';

const DELAY_CHOICES = [10, 15, 30, 60].map((value) => ({ value, label: `${value} min` }));

export function DelayFields(): ReactNode {
  return (
    <>
      <FormChoiceField name="delayMinutes" label="Delay" choices={DELAY_CHOICES} error="" />
      <FormNumberField
        name="delayMinutes"
        label="Delay minutes"
        hint={`From ${MIN_DELAY_MINUTES} to ${MAX_DELAY_MINUTES}`}
      />
      <FormTextField name="statusNote" label="Note (optional)" hint="Only staff see this." />
    </>
  );
}
