import {
  countDaysBetween,
  formatDate,
  formatWindow,
  getZonedDate,
  isOvernight,
  type PublicSchedule,
} from '@turnwell/domain';
import type { ReactNode } from 'react';
import { Column, Row, Text } from '@/components/ui';
import { ScheduleStatusLine } from '@/features/schedules/components/ScheduleStatusLine';
import { useNow } from '@/shared/hooks/useNow';

/** Indexed by the number of days from the clinic's today. */
const DAY_PREFIXES = ['Today, ', 'Tomorrow, '];

export function ScheduleSummary({
  schedule,
  timezone,
}: {
  schedule: PublicSchedule;
  timezone: string;
}): ReactNode {
  const dayOffset = countDaysBetween(getZonedDate(useNow(), timezone), schedule.date);
  return (
    <Row justify="space-between" isWrapping>
      <Column gap="none">
        <Text variant="smallStrong">
          {DAY_PREFIXES[dayOffset]}
          {formatDate(schedule.date)}
        </Text>
        <Text variant="small" isSecondary>
          {formatWindow(schedule)}
          {isOvernight(schedule) && ' next day'}
        </Text>
      </Column>
      <ScheduleStatusLine schedule={schedule} timezone={timezone} />
    </Row>
  );
}
