import type { Schedule } from '@turnwell/domain';
import { dateSchema } from '@turnwell/domain/inputs';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { PagedList, Screen } from '@/components/layout';
import { Button, DateTimeField } from '@/components/ui';
import { DoctorFilter } from '@/features/schedules/components/DoctorFilter';
import { useSchedulesFrom } from '@/features/schedules/hooks/useSchedules';
import { useClinicToday } from '@/shared/session/membership';
import { DeleteScheduleSheet } from '../components/DeleteScheduleSheet';
import { PlannedScheduleCard } from '../components/PlannedScheduleCard';

export function ScheduleListScreen(): ReactNode {
  const today = useClinicToday();
  const [typedDate, setTypedDate] = useState(today);
  const date = dateSchema.safeParse(typedDate).data ?? today;
  const [doctorId, setDoctorId] = useState<string | null>(null);
  const [scheduleToDelete, setScheduleToDelete] = useState<Schedule | null>(null);
  const openScheduleForm = (): void =>
    router.push({
      pathname: '/manage/schedules/new',
      params: { date, ...(doctorId && { doctorId }) },
    });

  return (
    <Screen
      title="Schedules"
      isFixed
      footer={<Button label="Add schedule" icon="plus" variant="main" onPress={openScheduleForm} />}
    >
      <PagedList
        query={useSchedulesFrom(date, doctorId)}
        header={
          <>
            <DateTimeField
              label="From date"
              mode="date"
              value={typedDate}
              onChange={setTypedDate}
            />
            <DoctorFilter doctorId={doctorId} onChange={setDoctorId} />
          </>
        }
        renderItem={(schedule) => (
          <PlannedScheduleCard schedule={schedule} onDelete={setScheduleToDelete} />
        )}
        emptyState={{
          icon: 'calendar',
          title: 'No schedules from this date',
          message: 'Add one, or choose an earlier date.',
        }}
      />
      {scheduleToDelete && (
        <DeleteScheduleSheet
          schedule={scheduleToDelete}
          onClose={() => setScheduleToDelete(null)}
        />
      )}
    </Screen>
  );
}
