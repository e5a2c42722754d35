import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { getVisibleData, Screen } from '@/components/layout';
import { SchedulePane } from '../components/SchedulePane';
import { useScheduleDetail } from '../hooks/useSchedules';
import { formatScheduleTime } from '../scheduleLabels';

export function ScheduleDetailScreen(): ReactNode {
  const { scheduleId } = useLocalSearchParams<{ scheduleId: string }>();
  const schedule = getVisibleData(useScheduleDetail(scheduleId))?.schedule;
  return (
    <Screen
      title={schedule?.doctorName ?? 'Schedule'}
      subtitle={schedule && formatScheduleTime(schedule)}
      isFixed
    >
      <SchedulePane key={scheduleId} scheduleId={scheduleId} />
    </Screen>
  );
}
