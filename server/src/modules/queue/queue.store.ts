import {
  createUndoSnapshot,
  type Queue,
  type QueueChange,
  type QueueEntry,
  type StoredSchedule,
} from '@turnwell/domain/queue';
import { sql, type SQL } from 'drizzle-orm';
import {
  IS_APPOINTMENT_ACTIVE,
  IS_APPOINTMENT_OPEN,
  QUEUE_ENTRY_COLUMNS,
} from '../../models/appointment.sql';
import { SCHEDULE_JOINS, STORED_SCHEDULE_COLUMNS } from '../../models/schedule.sql';
import type { Database } from '../../shared/database/connection';
import {
  prepareSelection,
  prepareStatement,
  type Statement,
} from '../../shared/database/statement';
import { generateLinkKey } from '../../shared/secrets';

export interface QueueSelection {
  scheduleIds?: string[];
  /** Loaded whatever their status. Without `scheduleIds`, they also select their schedules. */
  appointmentIds?: string[];
  /** Skips booked appointments, for the frequent actions that never read them. */
  omitsBooked?: boolean;
}

interface SelectionParameters {
  clinicId: string;
  scheduleIds: string[] | null;
  appointmentIds: string[];
}

const { placeholder } = sql;

const SELECTED_SCHEDULE_IDS = sql`coalesce(${placeholder('scheduleIds')}::uuid[],
  array(select schedule_id from appointments where id = any(${placeholder('appointmentIds')})))`;

// Locks before it joins: a locking join omits a schedule whose `doctor_id` changed during the wait.
const lockSchedules = prepareSelection<SelectionParameters, StoredSchedule>(
  'lock_schedules',
  sql`select ${STORED_SCHEDULE_COLUMNS} from (
      select * from schedules
      where id = any(${SELECTED_SCHEDULE_IDS}) and clinic_id = ${placeholder('clinicId')}
      order by id for no key update
    ) s ${SCHEDULE_JOINS}`,
);

function prepareEntrySelection(
  name: string,
  condition: SQL,
): Statement<SelectionParameters, QueueEntry> {
  return prepareSelection(
    name,
    sql`select ${QUEUE_ENTRY_COLUMNS} from appointments a
      where a.schedule_id = any(${SELECTED_SCHEDULE_IDS}) and ${condition}
      union all
      select ${QUEUE_ENTRY_COLUMNS} from appointments a
      where a.id = any(${placeholder('appointmentIds')}) and not ${condition}`,
  );
}

const selectActiveEntries = prepareEntrySelection('select_active_entries', IS_APPOINTMENT_ACTIVE);
const selectOpenEntries = prepareEntrySelection('select_open_entries', IS_APPOINTMENT_OPEN);

/** Locks the selected schedules of the clinic in id order, and loads their queues. */
export async function lockQueues(
  transaction: Database,
  clinicId: string,
  selection: QueueSelection,
): Promise<Queue[]> {
  const parameters = {
    clinicId,
    scheduleIds: selection.scheduleIds ?? null,
    appointmentIds: selection.appointmentIds ?? [],
  };
  // Entries need their own statement: its snapshot is taken after the lock is granted.
  const [schedules, entries] = await Promise.all([
    lockSchedules(transaction, parameters),
    (selection.omitsBooked ? selectActiveEntries : selectOpenEntries)(transaction, parameters),
  ]);
  return schedules.map((schedule) => ({
    schedule,
    entries: entries.filter(({ scheduleId }) => scheduleId === schedule.id),
  }));
}

const WRITABLE_COLUMNS = sql`schedule_id, patient_id, token, queue_position, status, priority,
  priority_reason, is_skipped, is_stepped_out, is_auto_closed, arrived_at, started_at, finished_at,
  revision, updated_at`;
const WRITABLE_VALUES = sql`e."scheduleId", e."patientId", e.token, e."queuePosition", e.status,
  e.priority, e."priorityReason", e."isSkipped", e."isSteppedOut", e."isAutoClosed", e."arrivedAt",
  e."startedAt", e."finishedAt", e.revision, ${placeholder('updatedAt')}::timestamptz`;
const ENTRY_RECORDS = sql`json_to_recordset(${placeholder('entries')}) e(
  id uuid, "scheduleId" uuid, "patientId" uuid, token int, "queuePosition" int,
  status appointment_status, priority appointment_priority, "priorityReason" text,
  "isSkipped" boolean, "isSteppedOut" boolean, "isAutoClosed" boolean, "arrivedAt" timestamptz,
  "startedAt" timestamptz, "finishedAt" timestamptz, revision int, note text, "ticketCode" text)`;

type WriteParameters = StoredSchedule & { userId: string | null; entries: string };

const insertEntries = prepareStatement<WriteParameters>(
  'insert_entries',
  sql`insert into appointments (id, clinic_id, note, ticket_code, created_by, ${WRITABLE_COLUMNS})
    select e.id, ${placeholder('clinicId')}, e.note, e."ticketCode", ${placeholder('userId')},
      ${WRITABLE_VALUES}
    from ${ENTRY_RECORDS}`,
);

const deleteEntries = prepareStatement<{ deletedIds: string[] }>(
  'delete_entries',
  sql`delete from appointments where id = any(${placeholder('deletedIds')})`,
);

// `entryIds` repeats the join condition so that the planner always uses the primary key.
const updateQueue = prepareStatement<
  WriteParameters & { entryIds: string[]; events: string; actionId?: string; snapshot?: string }
>(
  'update_queue',
  sql`with updated_entries as (
      update appointments a set (${WRITABLE_COLUMNS}) = (${WRITABLE_VALUES})
      from ${ENTRY_RECORDS} where a.id = e.id and a.id = any(${placeholder('entryIds')})
    ), inserted_events as (
      insert into appointment_events
        (appointment_id, action, from_status, to_status, priority, reason, at, by_user_id)
      select e.*, ${placeholder('updatedAt')}, ${placeholder('userId')}
      from json_to_recordset(${placeholder('events')}) e("appointmentId" uuid, action event_action,
        "fromStatus" appointment_status, "toStatus" appointment_status,
        priority appointment_priority, reason text)
    ), inserted_snapshot as (
      insert into undo_snapshots (id, schedule_id, user_id, snapshot)
      select action_id, ${placeholder('id')}, ${placeholder('userId')}, ${placeholder('snapshot')}
      from cast(${placeholder('actionId')} as uuid) action_id where action_id is not null
    )
    update schedules set doctor_id = ${placeholder('doctorId')}, date = ${placeholder('date')},
      start_time = ${placeholder('startTime')}, end_time = ${placeholder('endTime')},
      capacity = ${placeholder('capacity')}, booked_count = ${placeholder('bookedCount')},
      status = ${placeholder('status')}, status_note = ${placeholder('statusNote')},
      delay_minutes = ${placeholder('delayMinutes')}, delay_set_at = ${placeholder('delaySetAt')},
      next_token = ${placeholder('nextToken')},
      next_queue_position = ${placeholder('nextQueuePosition')},
      last_called_at = ${placeholder('lastCalledAt')}, announced_at = ${placeholder('announcedAt')},
      closed_at = ${placeholder('closedAt')}, version = ${placeholder('version')},
      updated_at = ${placeholder('updatedAt')}
    where id = ${placeholder('id')}`,
);

/**
 * Sends every statement before it returns, so a read started next sees the change. With `actionId`,
 * it also stores the snapshot from which `userId` can undo the change.
 */
export function writeQueueChange(
  transaction: Database,
  userId: string | null,
  change: QueueChange,
  actionId?: string,
): Promise<unknown> {
  const { after, createdEntries, updatedEntries, deletedIds, events } = change;
  const newEntries = createdEntries.map((entry) => ({ ticketCode: generateLinkKey(), ...entry }));
  return Promise.all([
    newEntries.length > 0 &&
      insertEntries(transaction, {
        userId,
        entries: JSON.stringify(newEntries),
        ...after.schedule,
      }),
    deletedIds.length > 0 && deleteEntries(transaction, { deletedIds }),
    updateQueue(transaction, {
      userId,
      entries: JSON.stringify(updatedEntries),
      entryIds: updatedEntries.map(({ id }) => id),
      events: JSON.stringify(events),
      actionId,
      snapshot: actionId && JSON.stringify(createUndoSnapshot(change)),
      ...after.schedule,
    }),
  ]);
}
