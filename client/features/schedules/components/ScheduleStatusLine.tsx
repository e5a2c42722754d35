import { formatDate, getZonedTime, type PublicSchedule } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { Badge, Row, Text } from '@/components/ui';
import { useClinicToday, useMembership } from '@/shared/session/membership';
import { getScheduleBadge } from '../scheduleLabels';

interface ScheduleStatusLineProps {
  schedule: PublicSchedule;
  timezone: string;
  children?: ReactNode;
}

/** The status badge, with the time at which a delay is expected to end. */
export function ScheduleStatusLine({
  schedule,
  timezone,
  children,
}: ScheduleStatusLineProps): ReactNode {
  return (
    <Row gap="xs" isWrapping>
      <Badge {...getScheduleBadge(schedule)} />
      {schedule.expectedResumeAt && (
        <Text variant="small" isSecondary>
          until {getZonedTime(schedule.expectedResumeAt, timezone)}
        </Text>
      )}
      {children}
    </Row>
  );
}

/** For staff screens: also marks a schedule that is not today's. */
export function StaffStatusLine({ schedule }: { schedule: PublicSchedule }): ReactNode {
  const isToday = schedule.date === useClinicToday();
  return (
    <ScheduleStatusLine schedule={schedule} timezone={useMembership().timezone}>
      {!isToday && (
        <Badge label={`Not today: ${formatDate(schedule.date)}`} tone="accent" icon="calendar" />
      )}
    </ScheduleStatusLine>
  );
}
