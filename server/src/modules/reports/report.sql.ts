import { sql, type SQL } from 'drizzle-orm';
import { IS_APPOINTMENT_OPEN } from '../../models/appointment.sql';
import { IS_SCHEDULE_OPEN, SCHEDULE_TABLES, STARTS_AT } from '../../models/schedule.sql';

export type Outcome = 'seen' | 'open' | 'unseen' | 'cancelled' | 'absent';

/**
 * The Outcome of appointment `a` on schedule `s`. An appointment left open on a completed schedule
 * already has the outcome that day close will give it, so figures do not change overnight.
 */
export const OUTCOME = sql`case
  when a.status = 'finished' then 'seen'
  when ${IS_APPOINTMENT_OPEN} and ${IS_SCHEDULE_OPEN} then 'open'
  when a.arrived_at is not null then 'unseen'
  when a.status = 'cancelled' and not a.is_auto_closed then 'cancelled'
  else 'absent' end`;

// `offset 0` keeps the subquery from being inlined, which would evaluate OUTCOME once per filter.
const SCHEDULE_AGGREGATES = sql`select
    count(*) filter (where outcome = 'seen')::int as seen_count,
    count(*) filter (where outcome = 'unseen')::int as unseen_count,
    count(*) filter (where outcome = 'absent')::int as absent_count,
    count(*) filter (where outcome = 'cancelled')::int as cancelled_count,
    count(*) filter (where outcome = 'open')::int as open_count,
    min(started_at) as first_called_at,
    array_agg(arrived_at) as arrival_times,
    array_agg(date_part('epoch', started_at - arrived_at)::int)
      filter (where outcome = 'seen') as wait_seconds,
    array_agg(date_part('epoch', finished_at - started_at)::int)
      filter (where outcome = 'seen') as consultation_seconds
  from (
    select ${OUTCOME} as outcome, a.arrived_at, a.started_at, a.finished_at
    from appointments a where a.schedule_id = s.id offset 0
  ) a`;

function aggregatePercentileMinutes(fraction: number, seconds: SQL): SQL {
  return sql`round((percentile_cont(${fraction}::float8) within group (order by ${seconds}) / 60)::numeric, 1)`;
}

const GROUP_COUNTS = sql`select group_key, count(*) as "scheduleCount",
    sum(seen_count) as "seenCount", sum(unseen_count) as "unseenCount",
    sum(absent_count) as "absentCount", sum(cancelled_count) as "cancelledCount",
    sum(open_count) as "openCount",
    ${aggregatePercentileMinutes(0.5, sql`date_part('epoch', first_called_at - starts_at)`)} as "firstCallDelayMinutes",
    coalesce(sum(capacity), 0) as capacity,
    round(100.0 * sum(seen_count + open_count) filter (where capacity is not null) / sum(capacity), 1)
      as "seatsFilledPercent"
  from grouped group by group_key`;

// Sorting before `unnest` sorts one row per schedule instead of one per appointment.
const GROUP_DURATIONS = sql`select group_key,
    ${aggregatePercentileMinutes(0.5, sql`wait`)} as "medianWaitMinutes",
    ${aggregatePercentileMinutes(0.9, sql`wait`)} as "p90WaitMinutes",
    ${aggregatePercentileMinutes(0.5, sql`consultation`)} as "medianConsultationMinutes"
  from (
    select group_key, unnest(wait_seconds) as wait, unnest(consultation_seconds) as consultation
    from grouped order by group_key
  ) durations group by group_key`;

/**
 * One row for the schedules that match `condition`. `figuresByKey` maps `totals`, each doctor id and
 * each date to its ReportFigures.
 */
export function buildReportQuery(condition: SQL, timezone: string): SQL {
  return sql`with selected as materialized (
      select s.doctor_id, d.display_name, s.date, ${STARTS_AT} as starts_at,
        case when s.status <> 'cancelled' then s.capacity end as capacity, aggregates.*
      from ${SCHEDULE_TABLES} cross join lateral (${SCHEDULE_AGGREGATES}) aggregates
      where ${condition}
    ), grouped as not materialized (
      select selected.*, key collate "C" as group_key
      from selected, unnest(array['totals', doctor_id::text, to_char(date, 'YYYY-MM-DD')]) key
    ), figures as (
      select * from (${GROUP_COUNTS}) counts left join (${GROUP_DURATIONS}) durations using (group_key)
    ), arrivals as (
      select date_part('hour', unnest(arrival_times) at time zone ${timezone}::text) as hour
      from selected
    )
    select
      (select coalesce(json_object_agg(group_key, to_jsonb(figures) - 'group_key'), '{}')
        from figures) as "figuresByKey",
      (select coalesce(json_agg(doctor order by "doctorName", "doctorId"), '[]') from (
        select distinct doctor_id as "doctorId", display_name as "doctorName" from selected
      ) doctor) as doctors,
      (select coalesce(json_object_agg(hour, count), '{}') from (
        select hour, count(*) from arrivals where hour is not null group by hour
      ) hours) as "arrivalCountsByHour"`;
}
