import { formatCount, formatDate, type Schedule } from '@turnwell/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  FormChoiceField,
  FormDateTimeField,
  FormScreen,
  useChangeFilter,
  useServerForm,
} from '@/components/form';
import { goBack, QueryScreen } from '@/components/layout';
import { Card, Notice } from '@/components/ui';
import { toDoctorChoices } from '@/features/doctors/doctorChoices';
import { useDoctors } from '@/features/doctors/hooks/useDoctors';
import { useScheduleDetail } from '@/features/schedules/hooks/useSchedules';
import { WindowFields } from '../components/WindowFields';
import { useOutcomeReport } from '../hooks/useOutcomeReport';
import { editScheduleFormSchema, SCOPE_CHOICES } from '../scheduleForms';
import { updateSchedules } from '../services/planning.service';

const TITLE = 'Edit schedule';

function EditScheduleForm({ schedule }: { schedule: Schedule }): ReactNode {
  const doctors =
    useDoctors().data?.filter(({ id, active }) => active || id === schedule.doctorId) ?? [];
  const filterChanges = useChangeFilter(schedule);
  const { reportOutcome, outcomeSheet } = useOutcomeReport((hasWritten) => hasWritten && goBack());
  const form = useServerForm({
    schema: editScheduleFormSchema,
    defaultValues: { ...schedule, scope: 'single' },
    save: async ({ scope, ...input }) => {
      // An unchanged field is not sent, so later schedules keep their own value of it.
      const changes = filterChanges(input);
      if (Object.keys(changes).length === 0) return goBack();
      reportOutcome(await updateSchedules(schedule, scope, changes));
    },
    errorMessages: { schedule_in_use: 'The doctor cannot change after a patient has been called.' },
  });
  const isSingle = useWatch({ control: form.control, name: 'scope' }) === 'single';

  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={`${formatDate(schedule.date, 'withYear')} · ${schedule.doctorName}`}
    >
      <Card>
        {schedule.seriesId && (
          <FormChoiceField
            name="scope"
            label="Apply to"
            hint={
              isSingle ? undefined : 'Only what you change below is applied to the later dates.'
            }
            choices={SCOPE_CHOICES}
          />
        )}
        {isSingle && doctors.length > 1 && (
          <FormChoiceField name="doctorId" label="Doctor" choices={toDoctorChoices(doctors)} />
        )}
        {isSingle && <FormDateTimeField name="date" label="Date" mode="date" />}
        <WindowFields />
      </Card>
      {schedule.bookedCount > 0 && (
        <Notice
          title={`${formatCount(schedule.bookedCount, 'patient')} booked`}
          message="Tickets show a new time at once, but nobody is sent a message."
        />
      )}
      {outcomeSheet}
    </FormScreen>
  );
}

export function EditScheduleScreen(): ReactNode {
  const { scheduleId } = useLocalSearchParams<{ scheduleId: string }>();
  const { data, error, refetch, isStale, isFetchedAfterMount } = useScheduleDetail(scheduleId);
  // The form reads its values once, and a cached schedule can predate an edit to its series.
  const [wasStaleOnMount] = useState(isStale);
  const freshData = wasStaleOnMount && !isFetchedAfterMount ? undefined : data;
  return (
    <QueryScreen title={TITLE} query={{ data: freshData, error, refetch }}>
      {({ schedule }) => <EditScheduleForm key={schedule.id} schedule={schedule} />}
    </QueryScreen>
  );
}
