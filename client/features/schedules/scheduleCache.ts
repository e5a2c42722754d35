import { replaceEqualDeep, type QueryKey } from '@tanstack/react-query';
import {
  compareAppointments,
  findNext,
  findNowServing,
  type Appointment,
  type QueueState,
  type ScheduleDetail,
} from '@turnwell/domain';
import { ApiError } from '@/shared/api/errors';
import {
  getClinicKey,
  getQueueDataKey,
  queryClient,
  refreshQueries,
} from '@/shared/api/queryClient';

export function getScheduleDetailKey(clinicId: string, ...scheduleId: [string] | []): QueryKey {
  return getClinicKey(clinicId, 'schedule', ...scheduleId);
}

/** Keeps the identity of unchanged appointments, wherever they moved, so that their rows do not re-render. */
export function shareUnchangedAppointments(
  previous: ScheduleDetail | undefined,
  next: ScheduleDetail,
): ScheduleDetail {
  const previousById = new Map(
    previous?.appointments.map((appointment) => [appointment.id, appointment]),
  );
  const appointments = next.appointments.map((appointment) =>
    replaceEqualDeep(previousById.get(appointment.id), appointment),
  );
  const shared = replaceEqualDeep(previous, { ...next, appointments });
  return shared === previous ? shared : { ...shared, appointments };
}

function mergeAppointments(detail: ScheduleDetail, changed: Appointment[]): ScheduleDetail {
  const appointmentsById = new Map(
    detail.appointments.map((appointment) => [appointment.id, appointment]),
  );
  for (const appointment of changed) {
    const cached = appointmentsById.get(appointment.id);
    if (!cached || cached.updatedAt <= appointment.updatedAt)
      appointmentsById.set(appointment.id, appointment);
  }
  const appointments = [...appointmentsById.values()].sort(compareAppointments);
  return {
    ...detail,
    appointments,
    nowServingAppointment: findNowServing(appointments),
    nextAppointment: findNext(appointments),
  };
}

/** Shows a write's appointments before the refetch arrives. */
export function cacheAppointments(
  clinicId: string,
  scheduleId: string,
  appointments: Appointment[],
): void {
  queryClient.setQueryData<ScheduleDetail>(
    getScheduleDetailKey(clinicId, scheduleId),
    (detail) => detail && mergeAppointments(detail, appointments),
  );
}

/** Shows a write's queue state before the refetch brings the full list. */
export function cacheQueueState({
  schedule,
  nowServingAppointment,
  nextAppointment,
}: QueueState): void {
  queryClient.setQueryData<ScheduleDetail>(
    getScheduleDetailKey(schedule.clinicId, schedule.id),
    (detail) =>
      detail && detail.schedule.version < schedule.version
        ? { ...detail, schedule, nowServingAppointment, nextAppointment }
        : detail,
  );
}

export async function refreshScheduleData(clinicId: string): Promise<void> {
  await Promise.all([
    refreshQueries(getScheduleDetailKey(clinicId)),
    refreshQueries(getQueueDataKey(clinicId)),
  ]);
}

/** Awaits a write that changes schedules or appointments, then refetches them, after a refusal too. */
export async function trackScheduleWrite<Result>(
  clinicId: string,
  write: Promise<Result>,
  cacheResult?: (result: Result) => void,
): Promise<Result> {
  try {
    const result = await write;
    cacheResult?.(result);
    void refreshScheduleData(clinicId);
    return result;
  } catch (error) {
    // Without a response, the connection monitor refetches once the server answers again.
    if (error instanceof ApiError && error.status) void refreshScheduleData(clinicId);
    throw error;
  }
}
