import { OPEN_APPOINTMENT_STATUSES, type Appointment, type OrderFields } from '@turnwell/domain';
import { sql } from 'drizzle-orm';
import { aggregateRows, formatInstant } from './expressions';

// These fragments expect the aliases `a` for appointments and `p` for patients.
export const IS_APPOINTMENT_ACTIVE = sql`a.status in ('arrived', 'in_consultation')`;
export const IS_APPOINTMENT_OPEN = sql`a.status in ${OPEN_APPOINTMENT_STATUSES}`.inlineParams();

const SHARED_COLUMNS = sql`a.id, a.schedule_id as "scheduleId", a.patient_id as "patientId",
  a.token, a.queue_position as "queuePosition", a.status, a.priority,
  a.priority_reason as "priorityReason", a.is_skipped as "isSkipped",
  a.is_stepped_out as "isSteppedOut", ${formatInstant(sql`a.arrived_at`)} as "arrivedAt",
  ${formatInstant(sql`a.started_at`)} as "startedAt",
  ${formatInstant(sql`a.finished_at`)} as "finishedAt"`;

export const QUEUE_ENTRY_COLUMNS = sql`${SHARED_COLUMNS}, a.is_auto_closed as "isAutoClosed", a.revision`;

export const PATIENT_COLUMNS = sql`p.id, p.clinic_id as "clinicId", p.name, p.phone, p.age,
  p.age_recorded_year as "ageRecordedYear", p.sex`;

export const APPOINTMENT_COLUMNS = sql`${SHARED_COLUMNS}, a.note, a.ticket_code as "ticketCode",
  a.created_by as "createdBy", ${formatInstant(sql`a.updated_at`)} as "updatedAt",
  (select row_to_json(fields) from (
    select ${PATIENT_COLUMNS} from patients p where p.id = a.patient_id) fields) as patient`;

export type ActiveEntry = OrderFields & Pick<Appointment, 'id'>;

/** The ActiveEntry list (waiting or in consultation) of the schedule aliased `s`. */
export const ACTIVE_ENTRIES = aggregateRows(sql`
    select a.id, a.token, a.status, a.priority, a.is_skipped as "isSkipped",
      a.queue_position as "queuePosition"
    from appointments a where a.schedule_id = s.id and ${IS_APPOINTMENT_ACTIVE}`);
