import type {
  Absence,
  Schedule,
  SeriesCreateResult,
  SeriesDeleteResult,
  SeriesUpdateResult,
} from '@turnwell/domain';
import type { AbsenceInput, DateRange, ScheduleInput, SeriesInput } from '@turnwell/domain/inputs';
import { trackScheduleWrite } from '@/features/schedules/scheduleCache';
import { sendRequest } from '@/shared/api/client';
import { PATHS } from '@/shared/api/paths';
import type { SeriesScope } from '../scheduleForms';

/** The result of a write to one schedule or to many. */
export interface ScheduleOutcome {
  verb: 'added' | 'changed' | 'deleted';
  scheduleCount: number;
  rejected: SeriesCreateResult['rejected'];
}

function sendScheduleWrite<Result>(
  method: 'POST' | 'PATCH' | 'DELETE',
  path: Parameters<typeof sendRequest>[1],
  pathParams: { clinicId: string; id?: string },
  body?: object,
): Promise<Result> {
  return trackScheduleWrite(
    pathParams.clinicId,
    sendRequest<Result>(method, path, { pathParams, body }),
  );
}

export async function createSchedule(
  clinicId: string,
  body: ScheduleInput,
): Promise<ScheduleOutcome> {
  await sendScheduleWrite('POST', PATHS.schedules, { clinicId }, body);
  return { verb: 'added', scheduleCount: 1, rejected: [] };
}

export async function createSeries(clinicId: string, body: SeriesInput): Promise<ScheduleOutcome> {
  const { created, rejected } = await sendScheduleWrite<SeriesCreateResult>(
    'POST',
    PATHS.scheduleSeries,
    { clinicId },
    body,
  );
  return { verb: 'added', scheduleCount: created.length, rejected };
}

export async function updateSchedules(
  { clinicId, id }: Schedule,
  scope: SeriesScope,
  body: Partial<ScheduleInput>,
): Promise<ScheduleOutcome> {
  if (scope === 'single') {
    await sendScheduleWrite('PATCH', PATHS.schedule, { clinicId, id }, body);
    return { verb: 'changed', scheduleCount: 1, rejected: [] };
  }
  const { updated, rejected } = await sendScheduleWrite<SeriesUpdateResult>(
    'PATCH',
    PATHS.followingSchedules,
    { clinicId, id },
    body,
  );
  return { verb: 'changed', scheduleCount: updated.length, rejected };
}

export async function deleteSchedules(
  { clinicId, id }: Schedule,
  scope: SeriesScope,
): Promise<ScheduleOutcome> {
  if (scope === 'single') {
    await sendScheduleWrite('DELETE', PATHS.schedule, { clinicId, id });
    return { verb: 'deleted', scheduleCount: 1, rejected: [] };
  }
  const { deletedIds, rejected } = await sendScheduleWrite<SeriesDeleteResult>(
    'DELETE',
    PATHS.followingSchedules,
    { clinicId, id },
  );
  return { verb: 'deleted', scheduleCount: deletedIds.length, rejected };
}

export function fetchAbsencePreview(
  clinicId: string,
  doctorId: string,
  query: DateRange,
): Promise<Absence> {
  return sendRequest('GET', PATHS.absence, { pathParams: { clinicId, id: doctorId }, query });
}

export function fetchCancellations(
  clinicId: string,
  doctorId: string,
  query: DateRange,
): Promise<Absence> {
  return sendRequest('GET', PATHS.cancellations, { pathParams: { clinicId, id: doctorId }, query });
}

export function recordAbsence(
  clinicId: string,
  doctorId: string,
  body: AbsenceInput,
): Promise<Absence> {
  return sendScheduleWrite('POST', PATHS.absence, { clinicId, id: doctorId }, body);
}
