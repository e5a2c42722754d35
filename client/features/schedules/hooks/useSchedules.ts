import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getScheduleRoom, type Schedule, type ScheduleDetail } from '@turnwell/domain';
import { getQueueDataKey, refreshQueries } from '@/shared/api/queryClient';
import { usePagedQuery, type PagedQuery } from '@/shared/api/usePagedQuery';
import { useRoom } from '@/shared/realtime/hooks';
import { useMembership } from '@/shared/session/membership';
import { getScheduleDetailKey, shareUnchangedAppointments } from '../scheduleCache';
import {
  fetchScheduleDetail,
  fetchSchedulePage,
  fetchSchedulesOfDate,
} from '../services/schedule.service';

export function useSchedulesOfDate(date: string): UseQueryResult<Schedule[]> {
  const { clinicId } = useMembership();
  return useQuery({
    queryKey: getQueueDataKey(clinicId, 'schedules', date),
    queryFn: () => fetchSchedulesOfDate(clinicId, date),
  });
}

/** Schedules from `fromDate` onward, in start order. */
export function useSchedulesFrom(fromDate: string, doctorId: string | null): PagedQuery<Schedule> {
  const { clinicId } = useMembership();
  return usePagedQuery({
    queryKey: getQueueDataKey(clinicId, 'schedules-from', fromDate, doctorId),
    fetchPage: (cursor) => fetchSchedulePage(clinicId, { fromDate, doctorId, cursor }),
  });
}

export function useScheduleDetail(scheduleId: string): UseQueryResult<ScheduleDetail> {
  const { clinicId } = useMembership();
  const queryKey = getScheduleDetailKey(clinicId, scheduleId);
  useRoom(getScheduleRoom(scheduleId), () => refreshQueries(queryKey));
  return useQuery({
    queryKey,
    queryFn: () => fetchScheduleDetail(clinicId, scheduleId),
    // A moved appointment's screen keeps its open sheet while the new schedule loads.
    placeholderData: keepPreviousData,
    structuralSharing: (previous, next) =>
      shareUnchangedAppointments(previous as ScheduleDetail | undefined, next as ScheduleDetail),
  });
}
