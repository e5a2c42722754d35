import { HOUR_MS, MINUTE_MS } from '../time';
import { isScheduleOpen } from '../transitions';
import { getExpectedResumeAt, type DelayFields, type StoredSchedule } from './state';

const RECENT_CALL_MS = 30 * MINUTE_MS;
/** How long after its last call an open schedule can count as current. */
export const ACTIVE_CALL_HOURS = 4;

export interface BoardCandidate
  extends DelayFields, Pick<StoredSchedule, 'status' | 'endsAt' | 'lastCalledAt'> {
  /** The appointments that are waiting or in consultation. */
  entries: readonly unknown[];
}

/** Chooses which of a doctor's schedules of today, given in start order, the board shows. */
export function selectBoardSchedule<Candidate extends BoardCandidate>(
  candidates: Candidate[],
  now: string,
): Candidate | null {
  const openCandidates = candidates.filter(({ status }) => isScheduleOpen(status));
  const getCallAge = ({ lastCalledAt }: Candidate): number =>
    lastCalledAt ? Date.parse(now) - Date.parse(lastCalledAt) : Infinity;
  const isActive = (candidate: Candidate): boolean =>
    getCallAge(candidate) <
    (candidate.entries.length > 0 ? ACTIVE_CALL_HOURS * HOUR_MS : RECENT_CALL_MS);
  const isReplaced = ({ status, startsAt, endsAt }: Candidate): boolean =>
    status === 'cancelled' &&
    openCandidates.some((open) => open.startsAt < endsAt && startsAt < open.endsAt);
  const isUpcoming = (candidate: Candidate): boolean =>
    candidate.status !== 'completed' &&
    !isReplaced(candidate) &&
    (candidate.endsAt > now || (getExpectedResumeAt(candidate) ?? now) > now);

  const [latestCalled] = openCandidates
    .filter(isActive)
    .sort((left, right) => getCallAge(left) - getCallAge(right));
  return (
    latestCalled ??
    candidates.find(isUpcoming) ??
    candidates.findLast((candidate) => !isReplaced(candidate)) ??
    null
  );
}
