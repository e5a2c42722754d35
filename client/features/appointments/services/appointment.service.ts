import type { QueryKey } from '@tanstack/react-query';
import type {
  Appointment,
  AppointmentDetail,
  AppointmentMatch,
  AppointmentStatus,
  Page,
  Undoable,
} from '@turnwell/domain';
import type { AppointmentUpdateInput, PriorityInput } from '@turnwell/domain/inputs';
import { recordUndoableAction } from '@/features/queue/undoStore';
import { cacheAppointments, trackScheduleWrite } from '@/features/schedules/scheduleCache';
import { sendRequest } from '@/shared/api/client';
import { PATHS } from '@/shared/api/paths';
import { getQueueDataKey, queryClient } from '@/shared/api/queryClient';
import { APPOINTMENT_STATUS_BADGES } from '../appointmentLabels';

export function getAppointmentKey(clinicId: string, appointmentId: string): QueryKey {
  return getQueueDataKey(clinicId, 'appointment', appointmentId);
}

function getPathParams({ id, patient }: Appointment): Record<string, string> {
  return { id, clinicId: patient.clinicId };
}

function cacheDetail({ actionId, ...detail }: AppointmentDetail & { actionId?: string }): void {
  const { events, hasOtherVisits, ...appointment } = detail;
  queryClient.setQueryData(getAppointmentKey(detail.patient.clinicId, detail.id), detail);
  cacheAppointments(detail.patient.clinicId, detail.scheduleId, [appointment]);
}

function trackDetailWrite<Result extends AppointmentDetail>(
  { patient }: Appointment,
  write: Promise<Result>,
): Promise<Result> {
  return trackScheduleWrite(patient.clinicId, write, cacheDetail);
}

export function fetchAppointment(clinicId: string, id: string): Promise<AppointmentDetail> {
  return sendRequest('GET', PATHS.appointment, { pathParams: { clinicId, id } });
}

export function searchAppointments(
  clinicId: string,
  query: { date: string; search: string; cursor: string | null },
): Promise<Page<AppointmentMatch>> {
  return sendRequest('GET', PATHS.appointments, { pathParams: { clinicId }, query });
}

export async function changeAppointmentStatus(
  appointment: Appointment,
  status: AppointmentStatus,
): Promise<void> {
  const { actionId, id, scheduleId, token } = await trackDetailWrite<Undoable<AppointmentDetail>>(
    appointment,
    sendRequest('POST', PATHS.appointmentStatus, {
      pathParams: getPathParams(appointment),
      body: { status },
    }),
  );
  recordUndoableAction({
    actionId,
    scheduleId,
    appointmentIds: [id],
    label: `Token ${token} marked ${APPOINTMENT_STATUS_BADGES[status].label.toLowerCase()}`,
  });
}

export function changePriority(
  appointment: Appointment,
  body: PriorityInput,
): Promise<AppointmentDetail> {
  return trackDetailWrite(
    appointment,
    sendRequest('POST', PATHS.appointmentPriority, {
      pathParams: getPathParams(appointment),
      body,
    }),
  );
}

export function updateAppointment(
  appointment: Appointment,
  body: AppointmentUpdateInput,
): Promise<AppointmentDetail> {
  return trackDetailWrite(
    appointment,
    sendRequest('PATCH', PATHS.appointment, { pathParams: getPathParams(appointment), body }),
  );
}

export function deleteAppointment(appointment: Appointment): Promise<null> {
  return trackScheduleWrite(
    appointment.patient.clinicId,
    sendRequest('DELETE', PATHS.appointment, { pathParams: getPathParams(appointment) }),
  );
}
