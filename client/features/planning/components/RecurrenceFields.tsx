import { addDays, formatCount, formatDate, getWeekday, listSeriesDates } from '@turnwell/domain';
import { dateRangeSchema, dateSchema, type DateRange } from '@turnwell/domain/inputs';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { FormCheckboxField, FormDateTimeField } from '@/components/form';
import { Chip, Field, Notice, Row } from '@/components/ui';
import { useClinicToday } from '@/shared/session/membership';

/** In ISO order, so a weekday's number is its index plus one. */
const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const DEFAULT_WEEK_COUNT = 13;

export function getDefaultRecurrence(
  date: string,
): DateRange & { date: string; weekdays: number[] } {
  return {
    date,
    fromDate: date,
    toDate: addDays(date, DEFAULT_WEEK_COUNT * 7 - 1),
    weekdays: [getWeekday(date)],
  };
}

function WeekdaysField(): ReactNode {
  const { field, fieldState } = useController<{ weekdays: number[] }, 'weekdays'>({
    name: 'weekdays',
  });
  const toggleWeekday = (weekday: number): void =>
    field.onChange(
      field.value.includes(weekday)
        ? field.value.filter((other) => other !== weekday)
        : [...field.value, weekday],
    );
  return (
    <Field label="Weekdays" error={fieldState.error?.message}>
      <Row role="group" aria-label="Weekdays" isWrapping>
        {WEEKDAY_LABELS.map((label, index) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            isSelected={field.value.includes(index + 1)}
            onPress={() => toggleWeekday(index + 1)}
          />
        ))}
      </Row>
    </Field>
  );
}

function SeriesSummary(): ReactNode {
  const [fromDate, toDate, weekdays] = useWatch({ name: ['fromDate', 'toDate', 'weekdays'] });
  const isValidRange = dateRangeSchema.safeParse({ fromDate, toDate }).success;
  const dates = isValidRange ? listSeriesDates(fromDate, toDate, weekdays) : [];
  const lastDate = dates.at(-1);
  if (!lastDate) return null;
  return (
    <Notice
      icon="repeat"
      message={`${formatCount(dates.length, 'schedule')}, the last on ${formatDate(lastDate, 'withYear')}.`}
    />
  );
}

/** One date, or with "Repeat weekly" the weekdays of a date range. */
export function RecurrenceFields(): ReactNode {
  const { getValues, setValue } = useFormContext();
  const isRepeating: boolean = useWatch({ name: 'isRepeating' });
  const today = useClinicToday();
  const copyDateBetweenModes = (willRepeat: boolean): void => {
    const { date, fromDate } = getValues();
    if (date === fromDate) return;
    const values = willRepeat
      ? getDefaultRecurrence(dateSchema.safeParse(date).data ?? today)
      : { date: fromDate };
    for (const [name, value] of Object.entries(values)) setValue(name, value);
  };

  return (
    <>
      {isRepeating ? (
        <FormDateTimeField key="fromDate" name="fromDate" label="From" mode="date" />
      ) : (
        <FormDateTimeField key="date" name="date" label="Date" mode="date" />
      )}
      <FormCheckboxField name="isRepeating" label="Repeat weekly" onToggle={copyDateBetweenModes} />
      {isRepeating && (
        <>
          <WeekdaysField />
          <FormDateTimeField name="toDate" label="Until" mode="date" hint="Up to a year ahead." />
          <SeriesSummary />
        </>
      )}
    </>
  );
}
