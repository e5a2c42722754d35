import { focusManager } from '@tanstack/react-query';
import { getClinicRoom, type ScheduleDetail } from '@turnwell/domain';
import { useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { getQueueDataKey, queryClient, refreshQueries } from '@/shared/api/queryClient';
import { useRealtimeEvent, useRoom } from '@/shared/realtime/hooks';
import { useSelectedMembership } from '@/shared/session/membership';
import { getScheduleDetailKey, refreshScheduleData } from '../scheduleCache';

/** A series sends hundreds of events at once; lists follow at this rate. */
const LIST_REFRESH_INTERVAL_MS = 500;
/** Covers a blocked or silently dead socket. */
const FALLBACK_INTERVAL_MS = 30_000;

/** Refetches the selected clinic's data when another device changes it. */
export function useLiveClinicData(): void {
  const clinicId = useSelectedMembership()?.clinicId;
  const refreshLists = useThrottledCallback(
    (id: string) => refreshQueries(getQueueDataKey(id)),
    LIST_REFRESH_INTERVAL_MS,
  );

  useEffect(() => {
    if (!clinicId) return;
    const timer = setInterval(() => {
      if (focusManager.isFocused()) void refreshScheduleData(clinicId);
    }, FALLBACK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clinicId]);

  useRoom(clinicId ? getClinicRoom(clinicId) : null, () => refreshQueries());
  useRealtimeEvent('schedule:update', ({ scheduleId, version }) => {
    if (!clinicId) return;
    const detailKey = getScheduleDetailKey(clinicId, scheduleId);
    const cachedVersion =
      queryClient.getQueryData<ScheduleDetail>(detailKey)?.schedule.version ?? 0;
    if (cachedVersion < version) void refreshQueries(detailKey);
    void refreshLists(clinicId);
  });
}
