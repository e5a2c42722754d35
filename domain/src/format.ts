import { getZonedDate, getZonedTime } from './time';
import type { PublicSchedule } from './types/schedule';

const DATE_STYLES = {
  weekday: { weekday: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  withYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
const formatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

/** A `YYYY-MM-DD` date as staff read it, such as "Fri 8 Jan". */
export function formatDate(date: string, style: DateStyle = 'short'): string {
  formatters[style] ??= new Intl.DateTimeFormat('en-GB', {
    ...DATE_STYLES[style],
    timeZone: 'UTC',
  });
  return formatters[style].format(new Date(date));
}

export function formatDateTime(instant: string, timezone: string): string {
  return `${formatDate(getZonedDate(instant, timezone))}, ${getZonedTime(instant, timezone)}`;
}

export function formatWindow({
  startTime,
  endTime,
}: Pick<PublicSchedule, 'startTime' | 'endTime'>): string {
  return `${startTime}–${endTime}`;
}

/** "1 patient", "2 patients". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
