import {
  formatCount,
  formatDate,
  formatWindow,
  isScheduleOpen,
  type Notification,
  type Role,
  type Schedule,
} from '@turnwell/domain';
import type { QueueChange } from '@turnwell/domain/queue';

/** A notification with its audience: members who match `roles`, `doctorId` or `userId`. */
export interface NotificationMessage extends Pick<
  Notification,
  'kind' | 'title' | 'body' | 'refType' | 'refId'
> {
  read?: boolean;
  roles?: Role[];
  doctorId?: string;
  userId?: string;
  includesActor?: boolean;
}

type ScheduleFields = Pick<
  Schedule,
  'id' | 'doctorId' | 'doctorName' | 'date' | 'startTime' | 'endTime'
>;
type ScheduleMessage = Omit<NotificationMessage, 'kind'>;

/** One message to the doctor for all of `schedules`; none for an empty list. */
function describeSchedules(schedules: ScheduleFields[], outcome: string): ScheduleMessage[] {
  const [first] = schedules.toSorted((left, right) => left.date.localeCompare(right.date));
  if (!first) return [];
  const isSingle = schedules.length === 1;
  return [
    {
      title: `${isSingle ? 'Schedule' : `${schedules.length} schedules`} ${outcome}`,
      body: `${first.doctorName}, ${isSingle ? '' : 'from '}${formatDate(first.date)}, ${formatWindow(first)}`,
      refType: 'schedule',
      refId: first.id,
      doctorId: first.doctorId,
    },
  ];
}

export function describeAssignment(
  schedules: ScheduleFields[],
  outcome: 'added' | 'updated' | 'removed',
): NotificationMessage[] {
  return describeSchedules(schedules, outcome).map((message) => ({
    ...message,
    kind: 'assignment',
    ...(outcome === 'removed' && { refType: null, refId: null }),
  }));
}

export function describeRoleChange(userId: string, role: Role): NotificationMessage {
  return {
    kind: 'assignment',
    title: 'Your role changed',
    body: `Your role is now ${role}.`,
    refType: null,
    refId: null,
    userId,
  };
}

function getScheduleOutcome({
  before: { schedule: before },
  after: { schedule: after },
}: QueueChange): string | null {
  if (after.status === 'cancelled' && before.status !== 'cancelled') return 'cancelled';
  if (after.delaySetAt && after.delaySetAt !== before.delaySetAt)
    return `delayed +${after.delayMinutes} min`;
  if (before.delaySetAt && !after.delaySetAt && isScheduleOpen(after.status)) return 'resumed';
  if (before.date !== after.date || formatWindow(before) !== formatWindow(after)) return 'moved';
  return null;
}

function describeScheduleChanges(changes: QueueChange[]): NotificationMessage[] {
  const outcomes = new Set(changes.flatMap((change) => getScheduleOutcome(change) ?? []));
  return [...outcomes].flatMap((outcome) => {
    const schedules = changes
      .filter((change) => getScheduleOutcome(change) === outcome)
      .map(({ after }) => after.schedule);
    return describeSchedules(schedules, outcome).map((message) => ({
      ...message,
      kind: 'schedule_change',
      roles: ['owner', 'receptionist'],
      includesActor: true,
    }));
  });
}

function describeCalls({
  after: { schedule },
  updatedEntries,
  events,
}: QueueChange): NotificationMessage[] {
  return events.flatMap(({ appointmentId, action, fromStatus, toStatus, priority }) => {
    const isCall = action !== 'undo' && fromStatus === 'arrived' && toStatus === 'in_consultation';
    const entry =
      (isCall || priority === 'urgent') && updatedEntries.find(({ id }) => id === appointmentId);
    if (!entry) return [];
    const isRoutine = entry.priority !== 'urgent';
    return {
      kind: 'queue_call',
      title: `Token ${entry.token} ${isCall ? 'called' : 'is urgent'}`,
      body: isCall
        ? `${schedule.doctorName} is now serving ${isRoutine ? '' : 'urgent '}token ${entry.token}.`
        : `Token ${entry.token} was marked urgent for ${schedule.doctorName}.`,
      refType: isRoutine ? 'schedule' : 'appointment',
      refId: isRoutine ? schedule.id : appointmentId,
      read: isRoutine,
      roles: ['receptionist'],
      doctorId: schedule.doctorId,
    };
  });
}

function describeAssignments({
  before,
  after: { schedule },
  events,
}: QueueChange): NotificationMessage[] {
  if (before.schedule.doctorId !== schedule.doctorId) {
    return [
      ...describeAssignment([before.schedule], 'removed'),
      ...describeAssignment([schedule], 'added'),
    ];
  }
  const bookingCount = events.filter(
    ({ action }) => action === 'book' || action === 'transfer',
  ).length;
  if (bookingCount === 0) return [];
  const title = `${formatCount(bookingCount, 'appointment')} booked`;
  return describeAssignment([schedule], 'updated').map((message) => ({ ...message, title }));
}

/** Texts appear on lock screens, so they name doctors and tokens, and never quote a note or reason. */
export function describeQueueChanges(changes: QueueChange[]): NotificationMessage[] {
  return [
    ...describeScheduleChanges(changes),
    ...changes.flatMap(describeCalls),
    ...changes.flatMap(describeAssignments),
  ];
}
