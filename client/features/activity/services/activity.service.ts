import type { ActivityEntry, Page } from '@turnwell/domain';
import { sendRequest } from '@/shared/api/client';
import { PATHS } from '@/shared/api/paths';

export function fetchActivityPage(
  clinicId: string,
  cursor: string | null,
): Promise<Page<ActivityEntry>> {
  return sendRequest('GET', PATHS.activity, { pathParams: { clinicId }, query: { cursor } });
}
