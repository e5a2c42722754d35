import { DAY_MS } from './time';
import type { PublicSchedule } from './types/schedule';

export type ScheduleWindow = Pick<PublicSchedule, 'date' | 'startTime' | 'endTime'>;

export function isOvernight({ startTime, endTime }: Omit<ScheduleWindow, 'date'>): boolean {
  return endTime < startTime;
}

/** Wall-clock bounds in milliseconds, comparable within one clinic. */
function getBounds(window: ScheduleWindow): { window: ScheduleWindow; start: number; end: number } {
  const start = Date.parse(`${window.date}T${window.startTime}Z`);
  const end = Date.parse(`${window.date}T${window.endTime}Z`) + (isOvernight(window) ? DAY_MS : 0);
  return { window, start, end };
}

/** The `candidates` that overlap a window in `others` other than themselves. */
export function findOverlappingWindows<Candidate extends ScheduleWindow>(
  candidates: Candidate[],
  others: ScheduleWindow[],
): Candidate[] {
  const otherBounds = others.map(getBounds);
  return candidates.filter((candidate) => {
    const { start, end } = getBounds(candidate);
    return otherBounds.some(
      (other) => other.window !== candidate && other.start < end && start < other.end,
    );
  });
}
