import { formatWindow, isOvernight, type Schedule } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { Avatar, Card, Column, Divider, ProgressBar, Row, Text } from '@/components/ui';
import { formatOccupancy } from '../scheduleLabels';
import { StaffStatusLine } from './ScheduleStatusLine';

interface ScheduleCardProps {
  schedule: Schedule;
  isSelected?: boolean;
  onPress: () => void;
}

export function ScheduleCard({ schedule, isSelected, onPress }: ScheduleCardProps): ReactNode {
  const { doctorName, bookedCount, capacity, waitingCount, nowServingToken } = schedule;
  return (
    <Card gap="sm" isSelected={isSelected} onPress={onPress}>
      <Row gap="md" align="flex-start">
        <Avatar name={doctorName} />
        <Column gap="xs" isFlexible>
          <Text variant="strong" numberOfLines={2}>
            {doctorName}
          </Text>
          <Row isWrapping>
            <Text variant="small" isSecondary>
              {formatWindow(schedule)}
              {isOvernight(schedule) && ' next day'}
            </Text>
            <StaffStatusLine schedule={schedule} />
          </Row>
        </Column>
      </Row>
      <Divider />
      <Row justify="space-between" isWrapping>
        <Text variant="small" isSecondary>
          {formatOccupancy(schedule)}
          {waitingCount > 0 && ` · ${waitingCount} waiting`}
        </Text>
        <Text variant="smallStrong" isSecondary={nowServingToken === null}>
          Now serving {nowServingToken ?? '–'}
        </Text>
      </Row>
      <ProgressBar ratio={bookedCount / capacity} />
    </Card>
  );
}
