import { useQuery } from '@tanstack/react-query';
import type { Schedule } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/layout';
import { getQueueDataKey } from '@/shared/api/queryClient';
import { fetchScheduleSummary } from '../services/report.service';
import { FigureTiles } from './FigureTiles';

export function ScheduleSummary({ schedule: { id, clinicId } }: { schedule: Schedule }): ReactNode {
  const query = useQuery({
    queryKey: getQueueDataKey(clinicId, 'summary', id),
    queryFn: () => fetchScheduleSummary(clinicId, id),
  });
  return <QueryView query={query}>{(figures) => <FigureTiles figures={figures} />}</QueryView>;
}
