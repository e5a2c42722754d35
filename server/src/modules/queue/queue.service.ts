import {
  createFieldError,
  DEFAULT_PAUSE_MINUTES,
  type QueueState,
  type TransferResult,
  type Undoable,
} from '@turnwell/domain';
import type { PauseInput, ScheduleStatusInput, TransferInput } from '@turnwell/domain/inputs';
import * as actions from '@turnwell/domain/queue';
import type { ClinicScope } from '../../shared/context';
import { readAppointments, readQueueState } from './queue.reader';
import type { QueueSelection } from './queue.store';
import { runScheduleTransaction } from './queue.transaction';
import { findUndoSnapshot } from './undo.store';

type QueueAction<Input> = (queue: actions.Queue, input: Input, now: string) => actions.QueueChange;
type QueueService<Input, Result> = (
  scope: ClinicScope,
  scheduleId: string,
  input: Input,
) => Promise<Result>;

function createQueueService<Input>(
  action: QueueAction<Input>,
  selection?: QueueSelection,
): QueueService<Input, QueueState> {
  return (scope, scheduleId, input) =>
    runScheduleTransaction(
      scope,
      { ...selection, scheduleIds: [scheduleId] },
      async (transaction) => {
        const change = action(transaction.getQueue(scheduleId), input, transaction.now);
        const [, state] = await Promise.all([
          transaction.saveChanges([change]),
          readQueueState(transaction.db, change.after),
        ]);
        return state;
      },
    );
}

function createUndoableService<Input>(
  action: QueueAction<Input>,
): QueueService<Input, Undoable<QueueState>> {
  return (scope, scheduleId, input) =>
    runScheduleTransaction(
      scope,
      { scheduleIds: [scheduleId], omitsBooked: true },
      async (transaction) => {
        const change = action(transaction.getQueue(scheduleId), input, transaction.now);
        const [actionId, state] = await Promise.all([
          transaction.saveUndoableChange(change),
          readQueueState(transaction.db, change.after),
        ]);
        return { actionId, ...state };
      },
    );
}

export const callNext = createUndoableService(actions.callNext);
export const skipNext = createUndoableService(actions.skipNext);
export const deferCall = createUndoableService(actions.deferCall);
export const repeatCall = createQueueService(actions.repeatCall, { omitsBooked: true });
export const raiseCapacity = createQueueService(actions.raiseCapacity, { omitsBooked: true });
export const changeScheduleStatus = createQueueService<ScheduleStatusInput>(
  actions.changeScheduleStatus,
);

export function pauseSchedule(
  scope: ClinicScope,
  scheduleId: string,
  { delayMinutes, statusNote }: PauseInput,
): Promise<QueueState> {
  return changeScheduleStatus(scope, scheduleId, {
    status: 'delayed',
    delayMinutes: delayMinutes ?? DEFAULT_PAUSE_MINUTES,
    statusNote,
  });
}

export async function undoAction(
  scope: ClinicScope,
  scheduleId: string,
  actionId: string,
): Promise<QueueState> {
  const snapshot = await findUndoSnapshot(scope.db, {
    actionId,
    scheduleId,
    userId: scope.member.userId,
  });
  const appointmentIds = snapshot?.entries.map(({ id }) => id);
  return createQueueService(actions.undoAction, { appointmentIds })(scope, scheduleId, snapshot);
}

export function transferAppointments(
  scope: ClinicScope,
  scheduleId: string,
  input: TransferInput,
): Promise<TransferResult> {
  const { appointmentIds, targetScheduleId } = input;
  return runScheduleTransaction(
    scope,
    { scheduleIds: [scheduleId, targetScheduleId], appointmentIds },
    async (transaction) => {
      const source = transaction.getQueue(scheduleId);
      const target = transaction.getQueue(targetScheduleId);
      if (source === target)
        throw createFieldError('targetScheduleId', 'Choose a different schedule');
      const { sourceChange, targetChange, rejected } = actions.transferAppointments(
        source,
        target,
        input,
        transaction.now,
      );
      await transaction.saveChanges([sourceChange, targetChange]);
      const transferredIds = targetChange.updatedEntries.map(({ id }) => id);
      return { transferred: await readAppointments(transaction.db, transferredIds), rejected };
    },
  );
}
