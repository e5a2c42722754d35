import { useQuery } from '@tanstack/react-query';
import { getZonedTime, MINUTE_MS, type Schedule } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { getQueueDataKey } from '@/shared/api/queryClient';
import { useMembership } from '@/shared/session/membership';
import { fetchFinishEstimate } from '../services/queue.service';

export function FinishEstimateNotice({ schedule }: { schedule: Schedule }): ReactNode {
  const { timezone } = useMembership();
  const estimate = useQuery({
    queryKey: getQueueDataKey(schedule.clinicId, 'finish-estimate', schedule.id),
    queryFn: () => fetchFinishEstimate(schedule),
    refetchInterval: MINUTE_MS,
  }).data?.estimate;
  if (!estimate) return null;

  const message = `Likely to finish at ${getZonedTime(estimate.expectedAt, timezone)}`;
  return estimate.expectedAt > schedule.endsAt ? (
    <Notice tone="warning" message={`${message}, past the ${schedule.endTime} end time`} />
  ) : (
    <Notice tone="neutral" icon="clock" message={message} />
  );
}
