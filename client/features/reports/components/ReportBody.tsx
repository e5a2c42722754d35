import { useQuery } from '@tanstack/react-query';
import { formatDate, type DayReport, type ReportFigures } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/layout';
import { Avatar, Card, Notice, Row, Section, Text } from '@/components/ui';
import { getClinicKey } from '@/shared/api/queryClient';
import { useMembership } from '@/shared/session/membership';
import { listFigures } from '../reportFigures';
import { fetchReportSummary, type ReportQuery } from '../services/report.service';
import { ChartCard } from './ChartCard';
import { FigureTiles } from './FigureTiles';
import { ValueRows, type LabelledValue } from './ValueRows';

function listDailyValues(
  days: DayReport[],
  key: keyof ReportFigures,
  unit?: string,
): LabelledValue[] {
  return days.map(({ date, figures }) => ({
    label: formatDate(date, 'dayMonth'),
    value: figures?.[key] ?? null,
    unit,
  }));
}

export function ReportBody({ query }: { query: ReportQuery }): ReactNode {
  const { clinicId } = useMembership();
  const report = useQuery({
    queryKey: getClinicKey(clinicId, 'report', query),
    queryFn: () => fetchReportSummary(clinicId, query),
    staleTime: 0,
  });
  return (
    <QueryView query={report}>
      {({ totals, doctors, days, arrivalsByHour }) => (
        <>
          {!totals && (
            <Notice message="There were no schedules in this range. Choose a longer one." />
          )}
          <FigureTiles figures={totals} />
          {days.length > 1 && (
            <>
              <ChartCard title="Patients per day" values={listDailyValues(days, 'seenCount')} />
              <ChartCard
                title="Median wait per day"
                values={listDailyValues(days, 'medianWaitMinutes', ' min')}
              />
            </>
          )}
          <ChartCard
            title="Arrivals by hour"
            values={arrivalsByHour.map(({ hour, arrivalCount }) => ({
              label: `${String(hour).padStart(2, '0')}:00`,
              value: arrivalCount,
            }))}
          />
          {doctors.length > 1 && (
            <Section title="By doctor">
              {doctors.map(({ doctorId, doctorName, figures }) => (
                <Card key={doctorId} gap="xs">
                  <Row gap="md">
                    <Avatar name={doctorName} />
                    <Text variant="strong">{doctorName}</Text>
                  </Row>
                  <ValueRows values={listFigures(figures)} />
                </Card>
              ))}
            </Section>
          )}
        </>
      )}
    </QueryView>
  );
}
