import { isOvernight } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormDateTimeField, FormNumberField } from '@/components/form';
import { Notice, Row } from '@/components/ui';

export function WindowFields(): ReactNode {
  const [startTime, endTime] = useWatch({ name: ['startTime', 'endTime'] });
  return (
    <>
      <Row align="flex-start" isWrapping>
        <FormDateTimeField name="startTime" label="Start" mode="time" isFlexible />
        <FormDateTimeField name="endTime" label="End" mode="time" isFlexible />
      </Row>
      {endTime !== '' && isOvernight({ startTime, endTime }) && (
        <Notice icon="moon" message={`Ends at ${endTime} the next day.`} />
      )}
      <FormNumberField name="capacity" label="Capacity" hint="How many patients can be booked." />
    </>
  );
}
