import { createRejection } from '../errors';
import type { SeriesUpdateInput } from '../inputs/schedule';
import { isScheduleOpen } from '../transitions';
import type { Rejection } from '../types/envelope';
import type { ScheduleRejection } from '../types/schedule';
import { findOverlappingWindows, type ScheduleWindow } from '../windows';
import { editSchedule } from './schedules';
import type { Queue, QueueChange } from './state';

/** Applies `input` to each queue that can take it. `windows` holds the doctor's current windows. */
export function editSeries(
  queues: Queue[],
  windows: (ScheduleWindow & { id: string })[],
  input: SeriesUpdateInput,
  now: string,
): { changes: QueueChange[]; rejected: ScheduleRejection[] } {
  const changesById = new Map<string, QueueChange>();
  const rejected: ScheduleRejection[] = [];
  const rejectSchedule = ({ id, date }: Queue['schedule'], rejection: Rejection): void => {
    changesById.delete(id);
    rejected.push({ scheduleId: id, date, ...rejection });
  };

  for (const queue of queues) {
    const { schedule } = queue;
    if (!isScheduleOpen(schedule.status)) {
      rejectSchedule(schedule, createRejection('schedule_closed'));
    } else if ((input.capacity ?? Infinity) < schedule.bookedCount) {
      rejectSchedule(schedule, {
        code: 'schedule_in_use',
        message: `${schedule.bookedCount} booked, above the new capacity`,
      });
    } else {
      changesById.set(schedule.id, editSchedule(queue, input, now));
    }
  }

  // A rejected schedule keeps its old window, which can in turn block a neighbour.
  let overlapping: Queue['schedule'][];
  do {
    overlapping = findOverlappingWindows(
      [...changesById.values()].map(({ after }) => after.schedule),
      windows.map((window) => changesById.get(window.id)?.after.schedule ?? window),
    );
    for (const schedule of overlapping)
      rejectSchedule(schedule, createRejection('schedule_overlap'));
  } while (overlapping.length > 0);

  return {
    changes: [...changesById.values()],
    rejected: rejected.sort((left, right) => left.date.localeCompare(right.date)),
  };
}
