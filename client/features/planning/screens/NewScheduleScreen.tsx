import type { Doctor } from '@turnwell/domain';
import { dateSchema } from '@turnwell/domain/inputs';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormChoiceField, FormScreen, useServerForm } from '@/components/form';
import { goBack, goToTab, QueryScreen } from '@/components/layout';
import { Card } from '@/components/ui';
import { findDefaultDoctorId, toDoctorChoices } from '@/features/doctors/doctorChoices';
import { useDoctors } from '@/features/doctors/hooks/useDoctors';
import { NoDoctorScreen } from '@/features/doctors/screens/NoDoctorScreen';
import { useClinicToday, useMembership } from '@/shared/session/membership';
import { getDefaultRecurrence, RecurrenceFields } from '../components/RecurrenceFields';
import { WindowFields } from '../components/WindowFields';
import { useOutcomeReport } from '../hooks/useOutcomeReport';
import { newScheduleFormSchema } from '../scheduleForms';
import { createSchedule, createSeries } from '../services/planning.service';

const TITLE = 'Add schedule';
const DEFAULT_WINDOW = { startTime: '09:00', endTime: '13:00', capacity: 20 };

function NewScheduleForm({ doctors }: { doctors: Doctor[] }): ReactNode {
  const { clinicId } = useMembership();
  const params = useLocalSearchParams<{ date?: string; doctorId?: string; isSetup?: string }>();
  const today = useClinicToday();
  const date = dateSchema.safeParse(params.date).data ?? today;
  const leaveForm = params.isSetup ? () => goToTab('/') : goBack;
  const { reportOutcome, outcomeSheet } = useOutcomeReport(
    (hasWritten) => hasWritten && leaveForm(),
  );
  const form = useServerForm({
    schema: newScheduleFormSchema,
    defaultValues: {
      doctorId: findDefaultDoctorId(doctors, params.doctorId),
      isRepeating: false,
      ...getDefaultRecurrence(date),
      ...DEFAULT_WINDOW,
    },
    save: async (input) =>
      reportOutcome(
        await (input.isRepeating ? createSeries(clinicId, input) : createSchedule(clinicId, input)),
      ),
  });

  return (
    <FormScreen
      form={form}
      title={params.isSetup ? 'Add their first schedule' : TITLE}
      subtitle={params.isSetup ? 'Step 3 of 3' : undefined}
    >
      <Card>
        <FormChoiceField name="doctorId" label="Doctor" choices={toDoctorChoices(doctors)} />
        <WindowFields />
      </Card>
      <Card>
        <RecurrenceFields />
      </Card>
      {outcomeSheet}
    </FormScreen>
  );
}

export function NewScheduleScreen(): ReactNode {
  return (
    <QueryScreen title={TITLE} query={useDoctors()}>
      {(doctors) => {
        const activeDoctors = doctors.filter(({ active }) => active);
        if (activeDoctors.length === 0) return <NoDoctorScreen title={TITLE} />;
        return <NewScheduleForm doctors={activeDoctors} />;
      }}
    </QueryScreen>
  );
}
