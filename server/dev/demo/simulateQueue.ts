import { randomInt } from 'node:crypto';
import { DAY_MS, findNext, findNowServing, listWaiting, MINUTE_MS } from '@turnwell/domain';
import * as actions from '@turnwell/domain/queue';
import { generateId } from '../../src/shared/ids';

const ABSENCE_RATE = 0.08;
const CANCELLATION_RATE = 0.05;
const WALKOUT_RATE = 0.03;
const MIN_WAITING_COUNT = 4;

/** The changes of a plausible day with `patientIds`, up to the present. */
export function simulateQueue(
  initialQueue: actions.Queue,
  patientIds: string[],
  consultationMinutes: number,
): actions.QueueChange[] {
  const changes: actions.QueueChange[] = [];
  let queue = initialQueue;
  const applyAction = (time: number, action: (now: string) => actions.QueueChange): void => {
    const change = action(new Date(time).toISOString());
    changes.push(change);
    queue = change.after;
  };

  const startTime = Date.parse(queue.schedule.startsAt);
  const consultationMs = consultationMinutes * MINUTE_MS;
  const candidates = [...new Set(patientIds)].map((patientId) => ({
    appointmentId: generateId(),
    patientId,
    note: null,
    hasArrived: false,
  }));
  applyAction(
    Math.min(Date.now(), startTime - DAY_MS),
    (now) => actions.bookAppointments(queue, candidates, now).change,
  );

  const pendingArrivals = candidates
    .map(({ appointmentId }, index) => ({
      appointmentId,
      time: startTime + index * consultationMs * 0.75 - randomInt(10, 45) * MINUTE_MS,
    }))
    .filter(() => Math.random() > ABSENCE_RATE)
    .sort((left, right) => left.time - right.time);
  const recordArrivalsUntil = (endTime: number): void => {
    const dueCount = pendingArrivals.filter(({ time }) => time <= endTime).length;
    for (const { appointmentId, time } of pendingArrivals.splice(0, dueCount)) {
      const status = Math.random() < CANCELLATION_RATE ? 'cancelled' : 'arrived';
      applyAction(time, (now) =>
        actions.changeAppointmentStatus(queue, appointmentId, status, now),
      );
    }
  };

  const isUnderWay = startTime < Date.now() && Date.now() < Date.parse(queue.schedule.endsAt);
  /** Checks in booked patients early until `waitingCount` wait. Returns false if too few remain. */
  const fillWaitingRoom = (time: number, waitingCount: number): boolean => {
    const missingCount = Math.max(0, waitingCount - listWaiting(queue.entries).length);
    for (const { appointmentId } of pendingArrivals.splice(0, missingCount))
      applyAction(time, (now) =>
        actions.changeAppointmentStatus(queue, appointmentId, 'arrived', now),
      );
    return listWaiting(queue.entries).length >= waitingCount;
  };

  for (
    let time = startTime + randomInt(15) * MINUTE_MS;
    time < Date.now();
    time += consultationMs * (0.4 + Math.random() * 1.2)
  ) {
    recordArrivalsUntil(time);
    if (isUnderWay && !fillWaitingRoom(time, MIN_WAITING_COUNT + 1)) break;
    const next = findNext(queue.entries);
    if (next && !isUnderWay && Math.random() < WALKOUT_RATE) {
      applyAction(time, (now) => actions.changeAppointmentStatus(queue, next.id, 'no_show', now));
    }
    applyAction(time, (now) =>
      actions.callNext(queue, findNowServing(queue.entries)?.id ?? null, now),
    );
    if (!findNowServing(queue.entries) && pendingArrivals.length === 0) {
      applyAction(time, (now) => actions.changeScheduleStatus(queue, { status: 'completed' }, now));
      break;
    }
  }
  recordArrivalsUntil(Date.now());
  return changes;
}
