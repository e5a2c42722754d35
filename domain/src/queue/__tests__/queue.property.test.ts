import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  APPOINTMENT_STATUSES,
  DomainError,
  findNext,
  findNowServing,
  isAppointmentOpen,
  isSeatOccupied,
  PRIORITIES,
  SCHEDULE_STATUSES,
} from '../..';
import * as actions from '..';

const START_TIME = Date.parse('2027-03-01T09:00:00Z');

function createQueue(id) {
  const schedule = {
    id,
    doctorName: 'Dr Rao',
    date: '2027-03-01',
    startTime: '09:00',
    capacity: 6,
    bookedCount: 0,
    status: 'scheduled',
    statusNote: null,
    delayMinutes: null,
    delaySetAt: null,
    lastCalledAt: null,
    announcedAt: null,
    nextToken: 1,
    nextQueuePosition: 1,
    version: 1,
    isDoctorActive: true,
  };
  return { schedule, entries: [] };
}

/** Each command maps `(queue, step, model)` to the changes of one action. */
const COMMANDS = {
  book: (queue, { number, flag, now }, model) => {
    const candidates = Array.from({ length: 1 + (number % 4) }, (_, index) => ({
      appointmentId: `appointment-${model.nextId++}`,
      patientId: `patient-${(number + index * 3) % 12}`,
      note: null,
      hasArrived: flag,
    }));
    const { change, rejected } = actions.bookAppointments(queue, candidates, now);
    expect(change.createdEntries.length + rejected.length).toBe(candidates.length);
    return [change];
  },
  status: (queue, { entryId, number, now }) => [
    actions.changeAppointmentStatus(queue, entryId, APPOINTMENT_STATUSES[number % 6], now),
  ],
  priority: (queue, { entryId, number, now }) => [
    actions.changePriority(
      queue,
      entryId,
      { priority: PRIORITIES[number % 3], priorityReason: 'reason' },
      now,
    ),
  ],
  delete: (queue, { entryId, now }) => [actions.deleteAppointment(queue, entryId, now)],
  call: (queue, { now }) => {
    const change = actions.callNext(queue, findNowServing(queue.entries)?.id ?? null, now);
    const getRank = (entry) =>
      (entry.isSkipped ? 0 : PRIORITIES.indexOf(entry.priority)) * 1000 - entry.queuePosition;
    const [expected] = queue.entries
      .filter(({ status }) => status === 'arrived')
      .sort((left, right) => getRank(right) - getRank(left));
    expect(findNowServing(change.after.entries)?.id).toBe(expected?.id);
    return [change];
  },
  skip: (queue, { now }) => [actions.skipNext(queue, findNext(queue.entries)?.id, now)],
  defer: (queue, { now }) => [actions.deferCall(queue, findNowServing(queue.entries)?.id, now)],
  undo: (queue, { number, now }, { undoableChanges }) => {
    const original = undoableChanges
      .filter(({ after }) => after.schedule.id === queue.schedule.id)
      .at(-1 - (number % 3));
    const change = actions.undoAction(queue, original && actions.createUndoSnapshot(original), now);
    for (const { revision, ...restored } of change.updatedEntries) {
      expect(original.before.entries.find(({ id }) => id === restored.id)).toMatchObject(restored);
    }
    return [change];
  },
  transfer: (queue, { entryId, flag, now }, { queues }) => {
    const target = queues.find((other) => other !== queue);
    const result = actions.transferAppointments(
      queue,
      target,
      { appointmentIds: [entryId, queue.entries[0]?.id], hasArrived: flag },
      now,
    );
    return [result.sourceChange, result.targetChange];
  },
  addSeats: (queue, { number, now }) => [actions.raiseCapacity(queue, number % 12, now)],
  scheduleStatus: (queue, { number, now }) => [
    actions.changeScheduleStatus(
      queue,
      { status: SCHEDULE_STATUSES[(number % 13) % 5], delayMinutes: 10 },
      now,
    ),
  ],
  closeDay: (queue, { now }) => [actions.closeDay(queue, now)],
};
const WEIGHTS = { book: 12, status: 20, call: 12, undo: 12, closeDay: 1 };
const UNDOABLE_COMMANDS = ['status', 'call', 'skip', 'defer'];

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.keys(COMMANDS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 5,
    })),
  ),
  queueIndex: fc.nat(1),
  entryIndex: fc.nat(50),
  number: fc.nat(1000),
  flag: fc.boolean(),
});

function expectUnique(entries, field) {
  expect(new Set(entries.map((entry) => entry[field])).size).toBe(entries.length);
}

function assertQueueInvariants({ schedule, entries }) {
  const openEntries = entries.filter(({ status }) => isAppointmentOpen(status));
  const consultationCount = entries.filter(({ status }) => status === 'in_consultation').length;
  expect(consultationCount).toBeLessThanOrEqual(
    ['running', 'delayed'].includes(schedule.status) ? 1 : 0,
  );
  expect(schedule.bookedCount).toBe(entries.filter(({ status }) => isSeatOccupied(status)).length);
  expect(schedule.bookedCount).toBeLessThanOrEqual(schedule.capacity);
  expect(schedule.delayMinutes !== null).toBe(schedule.status === 'delayed');
  if (schedule.status === 'cancelled') expect(openEntries).toEqual([]);
  expectUnique(entries, 'token');
  expectUnique(openEntries, 'patientId');
  expectUnique(
    entries.filter(({ status }) => status === 'arrived'),
    'queuePosition',
  );
  expect(
    entries.every(
      ({ token, scheduleId }) => token < schedule.nextToken && scheduleId === schedule.id,
    ),
  ).toBe(true);
}

function applyChange(model, { before, after, events, deletedIds }) {
  expect(after.schedule.version).toBe(before.schedule.version + 1);
  expect(after.schedule.nextToken).toBeGreaterThanOrEqual(before.schedule.nextToken);
  assertQueueInvariants(after);
  model.queues[model.queues.indexOf(before)] = after;
  for (const { appointmentId, fromStatus, toStatus } of events) {
    expect(fromStatus).toBe(model.statusesFromHistory.get(appointmentId) ?? null);
    model.statusesFromHistory.set(appointmentId, toStatus);
  }
  for (const id of deletedIds) model.statusesFromHistory.delete(id);
}

test(
  'random action sequences keep the invariants, and lose or double no appointment',
  { timeout: 120_000 },
  () => {
    const appliedCommands = new Set();
    const property = fc.property(
      fc.array(stepArbitrary, { minLength: 20, maxLength: 120, size: 'max' }),
      (steps) => {
        const model = {
          queues: [createQueue('first'), createQueue('second')],
          statusesFromHistory: new Map(),
          undoableChanges: [],
          nextId: 0,
        };
        for (const [index, step] of steps.entries()) {
          const queue = model.queues[step.queueIndex];
          const entryId = queue.entries[step.entryIndex % queue.entries.length]?.id;
          let changes;
          try {
            changes = COMMANDS[step.name](
              queue,
              { ...step, entryId, now: new Date(START_TIME + index * 20_000).toISOString() },
              model,
            );
          } catch (error) {
            if (error instanceof DomainError) continue;
            throw error;
          }
          appliedCommands.add(step.name);
          if (UNDOABLE_COMMANDS.includes(step.name)) model.undoableChanges.push(...changes);
          for (const change of changes) applyChange(model, change);
          const statuses = model.queues.flatMap(({ entries }) =>
            entries.map(({ id, status }) => [id, status]),
          );
          expect(statuses.sort().join()).toBe([...model.statusesFromHistory].sort().join());
        }
      },
    );
    fc.assert(property, { seed: 20270108, numRuns: 500 });
    expect([...appliedCommands].sort()).toEqual(Object.keys(COMMANDS).sort());
  },
);
