import type { Schedule } from '@turnwell/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useDiscardGuard } from '@/components/form';
import { QueryScreen } from '@/components/layout';
import { useScheduleDetail } from '@/features/schedules/hooks/useSchedules';
import { getLeaveQuestion } from '../bookingLabels';
import { BatchFormView } from '../components/BatchFormView';
import { BatchSummaryView } from '../components/BatchSummaryView';
import { useBatchForm, type BatchForm } from '../hooks/useBatchForm';

/** A component of its own, so that the first keystroke does not render the whole form. */
function BatchGuard({ batch: { booking, remainingCount } }: { batch: BatchForm }): ReactNode {
  const { isDirty } = useFormState();
  const question = getLeaveQuestion(booking, remainingCount > 0 || (isDirty && !booking.outcome));
  return useDiscardGuard(question !== undefined, question);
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
  return (
    <QueryScreen title="Add appointments" query={useScheduleDetail(scheduleId)}>
      {({ schedule }) => <BatchAdd key={schedule.id} schedule={schedule} />}
    </QueryScreen>
  );
}
