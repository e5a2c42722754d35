import { sql, type SQL } from 'drizzle-orm';
import { IS_APPOINTMENT_ACTIVE } from '../../models/appointment.sql';

export function toEpochMilliseconds(instant: SQL): SQL {
  return sql`(date_part('epoch', ${instant}) * 1000)::bigint`;
}

/** Whether appointment `a` is its patient's first at the clinic: an index lookup that stops at one match. */
export const IS_FIRST_VISIT = sql`not exists (
  select from appointments earlier
  where earlier.patient_id = a.patient_id and earlier.started_at < coalesce(a.started_at, now())
  offset 0)`;

/** The Call list of the schedule aliased `s`. */
export function aggregateCalls(isFirstVisit: SQL): SQL {
  return sql`(select coalesce(json_agg(call order by "startedAt"), '[]') from (
    select ${toEpochMilliseconds(sql`a.arrived_at`)} as "arrivedAt",
      ${toEpochMilliseconds(sql`a.started_at`)} as "startedAt",
      ${toEpochMilliseconds(sql`a.finished_at`)} as "finishedAt", ${isFirstVisit} as "isFirstVisit"
    from appointments a where a.schedule_id = s.id and a.started_at is not null) call)`;
}

/**
 * What an EstimateRow adds to a BoardRow. First visits are looked up only for the consultation and
 * for appointments that match `isPending`, because an estimate depends on no others.
 */
export function buildEstimateColumns(isPending: SQL): SQL {
  return sql`(select model from estimate_models where doctor_id = s.doctor_id) as model,
    ${aggregateCalls(sql`(${IS_APPOINTMENT_ACTIVE} and ${IS_FIRST_VISIT})`)} as calls,
    array(
      select a.token from appointments a
      where a.schedule_id = s.id and ${isPending} and ${IS_FIRST_VISIT}
    ) as "firstVisitTokens"`;
}
