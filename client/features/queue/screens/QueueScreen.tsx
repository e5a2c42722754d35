import { formatDate, isScheduleOpen } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { QueryView, Screen } from '@/components/layout';
import { Chips, Column } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { WalkInButton } from '@/features/booking/components/WalkInButton';
import { NoSchedules } from '@/features/schedules/components/NoSchedules';
import { useScheduleDetail, useSchedulesOfDate } from '@/features/schedules/hooks/useSchedules';
import { useSelectedSchedule } from '@/features/schedules/hooks/useSelectedSchedule';
import { useClinicToday } from '@/shared/session/membership';
import { QueueControls } from '../components/QueueControls';

function ScheduleQueue({ scheduleId }: { scheduleId: string }): ReactNode {
  return (
    <QueryView query={useScheduleDetail(scheduleId)}>
      {(detail) => <QueueControls detail={detail} />}
    </QueryView>
  );
}

export function QueueScreen(): ReactNode {
  const today = useClinicToday();
  const query = useSchedulesOfDate(today);
  const [schedule, selectSchedule] = useSelectedSchedule(query.data);

  return (
    <Screen
      title="Queue"
      subtitle={schedule?.doctorName ?? formatDate(today, 'long')}
      isTab
      isFixed
      headerAction={
        schedule &&
        isScheduleOpen(schedule.status) && <WalkInButton schedule={schedule} isCompact />
      }
    >
      <Column gap="none" isFlexible style={styles.content}>
        <QueryView query={query}>
          {(schedules) => (
            <>
              {schedules.length > 1 && (
                <Chips
                  label="Schedule"
                  isScrollable
                  value={schedule?.id}
                  onChange={selectSchedule}
                  choices={schedules.map(({ id, doctorName, date, startTime }) => ({
                    value: id,
                    label: `${doctorName} · ${date === today ? '' : `${formatDate(date)} `}${startTime}`,
                  }))}
                />
              )}
              {schedule ? (
                <ScheduleQueue key={schedule.id} scheduleId={schedule.id} />
              ) : (
                <NoSchedules date={today} />
              )}
            </>
          )}
        </QueryView>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.md } });
