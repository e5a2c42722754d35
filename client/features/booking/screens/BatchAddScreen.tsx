import type { Schedule } from '@turnwell/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useDiscardGuard } from '@/components/form';
import { getVisibleData, QueryFallback, Screen } from '@/components/layout';
import { useScheduleDetail } from '@/features/schedules/hooks/useSchedules';
import { UNCONFIRMED_QUESTION } from '../bookingLabels';
import { BatchFormView } from '../components/BatchFormView';
import { BatchSummaryView } from '../components/BatchSummaryView';
import { useBatchForm, type BatchForm } from '../hooks/useBatchForm';

/** A component of its own, so that the first keystroke does not render the whole form. */
function BatchGuard({ batch: { booking, remainingCount } }: { batch: BatchForm }): ReactNode {
  const { isDirty } = useFormState();
  return useDiscardGuard(
    booking.isLocked || remainingCount > 0 || (isDirty && !booking.outcome),
    booking.isLocked ? UNCONFIRMED_QUESTION : undefined,
  );
}

function BatchAdd({ schedule }: { schedule: Schedule }): ReactNode {
  const batch = useBatchForm(schedule);
  const { outcome } = batch.booking;
  return (
    <FormProvider {...batch.form}>
      {outcome ? (
        <BatchSummaryView schedule={schedule} batch={batch} outcome={outcome} />
      ) : (
        <BatchFormView schedule={schedule} batch={batch} />
      )}
      <BatchGuard batch={batch} />
    </FormProvider>
  );
}

export function BatchAddScreen(): ReactNode {
  const { scheduleId } = useLocalSearchParams<{ scheduleId: string }>();
  const query = useScheduleDetail(scheduleId);
  const schedule = getVisibleData(query)?.schedule;
  return schedule ? (
    <BatchAdd key={schedule.id} schedule={schedule} />
  ) : (
    <Screen title="Add appointments">
      <QueryFallback query={query} />
    </Screen>
  );
}
