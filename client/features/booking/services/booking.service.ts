import type { BookingResult, Schedule } from '@turnwell/domain';
import type { BookingRow } from '@turnwell/domain/inputs';
import { raiseCapacity } from '@/features/queue/services/queue.service';
import { cacheAppointments, trackScheduleWrite } from '@/features/schedules/scheduleCache';
import { sendRequest } from '@/shared/api/client';
import { PATHS } from '@/shared/api/paths';

/** Sending the same request again changes nothing and returns the first result. */
export interface BookingRequest {
  schedule: Schedule;
  rows: BookingRow[];
  idempotencyKey: string;
  /** The capacity to which the schedule is raised before the rows are booked. */
  capacity?: number;
}

function toRequestRow({ patientId, note, hasArrived, ...patientFields }: BookingRow): BookingRow {
  return { ...(patientId ? { patientId } : patientFields), note, hasArrived };
}

export async function sendBooking({
  schedule,
  rows,
  idempotencyKey,
  capacity,
}: BookingRequest): Promise<BookingResult> {
  const { id, clinicId } = schedule;
  if (capacity) await raiseCapacity(schedule, capacity);
  return trackScheduleWrite(
    clinicId,
    sendRequest<BookingResult>('POST', PATHS.scheduleAppointments, {
      pathParams: { clinicId, id },
      headers: { 'Idempotency-Key': idempotencyKey },
      body: { rows: rows.map(toRequestRow) },
    }),
    // A repeated request also returns appointments that have since moved to another schedule.
    ({ created }) =>
      cacheAppointments(
        clinicId,
        id,
        created.filter(({ scheduleId }) => scheduleId === id),
      ),
  );
}
