export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Calendar arithmetic on a `YYYY-MM-DD` date; independent of any timezone. */
export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** ISO weekday of `date`: 1 is Monday and 7 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** Every date from `fromDate` to `toDate`, both included. */
export function listDates(fromDate: string, toDate: string): string[] {
  const length = countDaysBetween(fromDate, toDate) + 1;
  return Array.from({ length }, (_, index) => addDays(fromDate, index));
}

/** The dates of a weekly series. `weekdays` holds ISO weekday numbers. */
export function listSeriesDates(fromDate: string, toDate: string, weekdays: number[]): string[] {
  return listDates(fromDate, toDate).filter((date) => weekdays.includes(getWeekday(date)));
}

const formattersByTimezone = new Map<string, Intl.DateTimeFormat>();

function getZonedParts(instant: string | number, timeZone: string): Record<string, string> {
  const formatter =
    formattersByTimezone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formattersByTimezone.set(timeZone, formatter);
  return Object.fromEntries(
    formatter.formatToParts(new Date(instant)).map(({ type, value }) => [type, value]),
  );
}

/** The `YYYY-MM-DD` date of `instant` in `timezone`. */
export function getZonedDate(instant: string | number, timezone: string): string {
  const { year, month, day } = getZonedParts(instant, timezone);
  return `${year}-${month}-${day}`;
}

/** The `HH:mm` time of `instant` in `timezone`. */
export function getZonedTime(instant: string | number, timezone: string): string {
  const { hour, minute } = getZonedParts(instant, timezone);
  return `${hour}:${minute}`;
}
