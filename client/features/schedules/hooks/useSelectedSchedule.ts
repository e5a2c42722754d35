import { isScheduleOpen, type Schedule } from '@turnwell/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useMembership } from '@/shared/session/membership';

/** The member's own schedule before others, and one under way before one that is merely open. */
function findDefaultSchedule(
  schedules: Schedule[],
  ownDoctorId: string | null,
): Schedule | undefined {
  const openSchedules = schedules.filter(({ status }) => isScheduleOpen(status));
  const ownSchedules = openSchedules.filter(({ doctorId }) => doctorId === ownDoctorId);
  const candidates = ownSchedules.length > 0 ? ownSchedules : openSchedules;
  return (
    candidates.find(({ nowServingToken }) => nowServingToken !== null) ??
    candidates.find(({ status }) => status === 'running') ??
    candidates.find(({ waitingCount }) => waitingCount > 0) ??
    candidates[0] ??
    schedules[0]
  );
}

/**
 * The schedule in the address, else a default. The default stays once shown, so another device's
 * change never puts a different doctor's queue under the user's thumb.
 */
export function useSelectedSchedule(
  schedules: Schedule[] = [],
): [Schedule | undefined, (scheduleId: string) => void] {
  const { doctorId } = useMembership();
  const params = useLocalSearchParams<{ scheduleId?: string }>();
  const [shownId, setShownId] = useState<string>();
  const selected =
    schedules.find(({ id }) => id === params.scheduleId) ??
    schedules.find(({ id }) => id === shownId) ??
    findDefaultSchedule(schedules, doctorId);
  if (selected && selected.id !== shownId) setShownId(selected.id);
  return [selected, (scheduleId) => router.setParams({ scheduleId })];
}
