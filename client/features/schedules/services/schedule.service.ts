import type { Page, Schedule, ScheduleDetail } from '@turnwell/domain';
import { fetchAllPages, sendRequest } from '@/shared/api/client';
import { PATHS } from '@/shared/api/paths';

export function fetchSchedulesOfDate(clinicId: string, date: string): Promise<Schedule[]> {
  return fetchAllPages(PATHS.schedules, { pathParams: { clinicId }, query: { date } });
}

export function fetchSchedulePage(
  clinicId: string,
  query: { fromDate: string; doctorId: string | null; cursor: string | null },
): Promise<Page<Schedule>> {
  return sendRequest('GET', PATHS.schedules, { pathParams: { clinicId }, query });
}

export function fetchScheduleDetail(clinicId: string, id: string): Promise<ScheduleDetail> {
  return sendRequest('GET', PATHS.schedule, { pathParams: { clinicId, id } });
}
