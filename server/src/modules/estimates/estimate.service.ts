import {
  assertDoctorAccess,
  findNowServing,
  isScheduleOpen,
  listWaiting,
  requireFound,
  type FinishEstimate,
  type TimeEstimate,
} from '@turnwell/domain';
import {
  DEFAULT_MODEL,
  estimateCallTime,
  type Call,
  type DoctorModel,
} from '@turnwell/domain/estimate';
import { getExpectedResumeAt } from '@turnwell/domain/queue';
import { sql } from 'drizzle-orm';
import { IS_APPOINTMENT_OPEN } from '../../models/appointment.sql';
import { SCHEDULE_TABLES } from '../../models/schedule.sql';
import type { ClinicScope } from '../../shared/context';
import { prepareSelection } from '../../shared/database/statement';
import { BOARD_COLUMNS, type BoardRow } from '../board/board.reader';
import { buildEstimateColumns } from './estimate.sql';

export interface EstimateRow extends BoardRow {
  model: DoctorModel | null;
  calls: Call[];
  firstVisitTokens: number[];
}

const selectSchedule = prepareSelection<
  { clinicId: string; scheduleId: string },
  EstimateRow & { bookedTokens: number[] }
>(
  'select_finish_estimate',
  sql`select ${BOARD_COLUMNS}, ${buildEstimateColumns(IS_APPOINTMENT_OPEN)},
      array(
        select a.token from appointments a where a.schedule_id = s.id and a.status = 'booked'
      ) as "bookedTokens"
    from ${SCHEDULE_TABLES}
    where s.id = ${sql.placeholder('scheduleId')} and s.clinic_id = ${sql.placeholder('clinicId')}`,
);

/** When the doctor is free after the first `aheadCount` of `pendingTokens`; null on a closed schedule. */
export function computeTimeEstimate(
  row: EstimateRow,
  pendingTokens: number[],
  aheadCount: number,
  now: number,
): TimeEstimate | null {
  if (!isScheduleOpen(row.status)) return null;
  const resumeAt = getExpectedResumeAt(row);
  const queue = {
    startsAt: Date.parse(row.startsAt),
    endsAt: Date.parse(row.endsAt),
    resumesAt: resumeAt ? Date.parse(resumeAt) : null,
    calls: row.calls,
    waiting: pendingTokens.map((token) => ({ isFirstVisit: row.firstVisitTokens.includes(token) })),
  };
  const times = estimateCallTime(row.model ?? DEFAULT_MODEL, queue, aheadCount, now);
  return {
    earliestAt: new Date(times.earliest).toISOString(),
    expectedAt: new Date(times.expected).toISOString(),
    latestAt: new Date(times.latest).toISOString(),
  };
}

/** Patients who have not checked in are expected until the schedule's window ends. */
export async function getFinishEstimate(
  { db, member }: ClinicScope,
  scheduleId: string,
): Promise<FinishEstimate> {
  const rows = await selectSchedule(db, { clinicId: member.clinicId, scheduleId });
  const row = requireFound(rows[0], 'Schedule');
  assertDoctorAccess(member, row.doctorId);
  const now = Date.now();
  const pendingTokens = [
    ...listWaiting(row.entries).map(({ token }) => token),
    ...(now < Date.parse(row.endsAt) ? row.bookedTokens : []),
  ];
  if (pendingTokens.length === 0 && !findNowServing(row.entries)) return { estimate: null };
  return { estimate: computeTimeEstimate(row, pendingTokens, pendingTokens.length, now) };
}
