import type {
  Appointment,
  FinishEstimate,
  QueueState,
  Schedule,
  TransferResult,
  Undoable,
} from '@turnwell/domain';
import type { PauseInput, ScheduleStatusInput, TransferInput } from '@turnwell/domain/inputs';
import { cacheQueueState, trackScheduleWrite } from '@/features/schedules/scheduleCache';
import { sendRequest } from '@/shared/api/client';
import { getErrorCode } from '@/shared/api/errors';
import { PATHS } from '@/shared/api/paths';
import { recordUndoableAction, removeUndoableAction, type UndoableAction } from '../undoStore';

type ScheduleReference = Pick<Schedule, 'id' | 'clinicId'>;

function postAction<Result>(
  { id, clinicId }: ScheduleReference,
  action: string,
  body: object,
): Promise<Result> {
  return sendRequest('POST', PATHS.scheduleAction, { pathParams: { clinicId, id, action }, body });
}

function runAction<Result extends QueueState>(
  schedule: ScheduleReference,
  action: string,
  body: object,
): Promise<Result> {
  return trackScheduleWrite(
    schedule.clinicId,
    postAction<Result>(schedule, action, body),
    cacheQueueState,
  );
}

function recordAction(
  { actionId, schedule }: Undoable<QueueState>,
  label: string,
  appointments: (Appointment | null)[],
): void {
  recordUndoableAction({
    actionId,
    label,
    scheduleId: schedule.id,
    appointmentIds: appointments.flatMap((appointment) => appointment?.id ?? []),
  });
}

export async function callNext({
  schedule,
  nowServingAppointment: current,
}: QueueState): Promise<void> {
  const result: Undoable<QueueState> = await runAction(schedule, 'call-next', {
    expectedNowServingId: current?.id ?? null,
  });
  const called = result.nowServingAppointment;
  recordAction(
    result,
    called ? `Token ${called.token} called` : `Token ${current?.token} finished`,
    [current, called],
  );
}

export async function skipNext(schedule: ScheduleReference, next: Appointment): Promise<void> {
  recordAction(
    await runAction(schedule, 'skip', { appointmentId: next.id }),
    `Token ${next.token} skipped`,
    [next],
  );
}

export async function deferCall(schedule: ScheduleReference, current: Appointment): Promise<void> {
  const result: Undoable<QueueState> = await runAction(schedule, 'defer-call', {
    appointmentId: current.id,
  });
  recordAction(result, `Token ${current.token} was not here`, [
    current,
    result.nowServingAppointment,
  ]);
}

export function repeatCall(schedule: ScheduleReference, current: Appointment): Promise<QueueState> {
  return runAction(schedule, 'repeat-call', { appointmentId: current.id });
}

export async function undoAction(
  clinicId: string,
  { actionId, scheduleId }: UndoableAction,
): Promise<void> {
  await runAction({ clinicId, id: scheduleId }, 'undo', { actionId }).catch((error: unknown) => {
    if (getErrorCode(error) === 'undo_unavailable') removeUndoableAction(actionId);
    throw error;
  });
  removeUndoableAction(actionId);
}

export function pauseSchedule(schedule: ScheduleReference, input: PauseInput): Promise<QueueState> {
  return runAction(schedule, 'pause', input);
}

export function changeScheduleStatus(
  schedule: ScheduleReference,
  input: ScheduleStatusInput,
): Promise<QueueState> {
  return runAction(schedule, 'status', input);
}

export function raiseCapacity(schedule: ScheduleReference, capacity: number): Promise<QueueState> {
  return runAction(schedule, 'capacity', { capacity });
}

export function transferAppointments(
  schedule: ScheduleReference,
  input: TransferInput,
): Promise<TransferResult> {
  return trackScheduleWrite(schedule.clinicId, postAction(schedule, 'transfer', input));
}

export function fetchFinishEstimate({ id, clinicId }: ScheduleReference): Promise<FinishEstimate> {
  return sendRequest('GET', PATHS.scheduleEstimate, { pathParams: { clinicId, id } });
}
