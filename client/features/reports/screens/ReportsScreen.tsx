import { addDays, formatDate } from '@turnwell/domain';
import { dateRangeSchema, type DateRange } from '@turnwell/domain/inputs';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/layout';
import { Button, Chips, Column, DateTimeField, Row, useIsNarrow } from '@/components/ui';
import { DoctorFilter } from '@/features/schedules/components/DoctorFilter';
import { useWrite } from '@/shared/hooks/useWrite';
import { useClinicToday, useHasPermission, useMembership } from '@/shared/session/membership';
import { ReportBody } from '../components/ReportBody';
import { exportAppointments, type ReportQuery } from '../services/report.service';

/** The value is a number of days ending today; null is a range that the user picks. */
const PERIOD_CHOICES = [
  { value: 1, label: 'Today' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: null, label: 'Range' },
];
const DEFAULT_DAY_COUNT = 7;

function getRecentRange(today: string, dayCount: number): DateRange {
  return { fromDate: addDays(today, 1 - dayCount), toDate: today };
}

export function ReportsScreen(): ReactNode {
  const isNarrow = useIsNarrow();
  const { clinicId } = useMembership();
  const canExport = useHasPermission('manageClinic');
  const today = useClinicToday();
  const [dayCount, setDayCount] = useState<number | null>(DEFAULT_DAY_COUNT);
  const [pickedRange, setPickedRange] = useState(getRecentRange(today, DEFAULT_DAY_COUNT));
  const [doctorId, setDoctorId] = useState<string | null>(null);
  const csvExport = useWrite((query: ReportQuery) => exportAppointments(clinicId, query));

  const { data: range, error } = dateRangeSchema.safeParse(
    dayCount ? getRecentRange(today, dayCount) : pickedRange,
  );
  const query = range && { ...range, doctorId };
  const renderDateField = (name: keyof DateRange, label: string): ReactNode => (
    <DateTimeField
      label={label}
      mode="date"
      isFlexible
      value={pickedRange[name]}
      error={error?.issues.find(({ path }) => path.includes(name))?.message}
      onChange={(date) => setPickedRange({ ...pickedRange, [name]: date })}
    />
  );

  return (
    <Screen
      title="Reports"
      subtitle={
        range &&
        [...new Set([range.fromDate, range.toDate])].map((date) => formatDate(date)).join(' – ')
      }
      headerAction={
        canExport &&
        query && (
          <Button
            label="Export CSV"
            icon="download"
            isCompact
            isIconOnly={isNarrow}
            isWrite
            isLoading={csvExport.isPending}
            onPress={() => csvExport.mutate(query)}
          />
        )
      }
    >
      <Column>
        <Chips label="Period" choices={PERIOD_CHOICES} value={dayCount} onChange={setDayCount} />
        {dayCount === null && (
          <Row align="flex-start" isWrapping>
            {renderDateField('fromDate', 'From')}
            {renderDateField('toDate', 'To')}
          </Row>
        )}
        <DoctorFilter doctorId={doctorId} onChange={setDoctorId} />
      </Column>
      {query && <ReportBody query={query} />}
    </Screen>
  );
}
