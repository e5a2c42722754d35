import type { Doctor } from '@turnwell/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormScreen, useChangeFilter, useServerForm } from '@/components/form';
import { goBack, QueryScreen, Screen } from '@/components/layout';
import { EmptyState, showToast } from '@/components/ui';
import { useMembership } from '@/shared/session/membership';
import { DoctorActions } from '../components/DoctorActions';
import { DoctorFields, doctorFormSchema } from '../components/DoctorFields';
import { useDoctors } from '../hooks/useDoctors';
import { linkOwnDoctor, updateDoctor } from '../services/doctor.service';

const TITLE = 'Edit doctor';

function EditDoctorForm({ doctor }: { doctor: Doctor }): ReactNode {
  const storedValues = { ...doctor, isSelf: useMembership().doctorId === doctor.id };
  const filterChanges = useChangeFilter(storedValues);
  const form = useServerForm({
    schema: doctorFormSchema,
    defaultValues: storedValues,
    save: async (input) => {
      const { isSelf, ...changes } = filterChanges(input);
      await updateDoctor(doctor, changes);
      if (isSelf !== undefined) await linkOwnDoctor(doctor.clinicId, isSelf ? doctor.id : null);
      showToast('Doctor saved');
      goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={doctor.active ? undefined : 'Inactive: no new schedules or bookings'}
    >
      <DoctorFields doctorId={doctor.id} />
      <DoctorActions doctor={doctor} />
    </FormScreen>
  );
}

export function EditDoctorScreen(): ReactNode {
  const { doctorId } = useLocalSearchParams<{ doctorId: string }>();
  return (
    <QueryScreen title={TITLE} query={useDoctors()}>
      {(doctors) => {
        const doctor = doctors.find(({ id }) => id === doctorId);
        if (doctor) return <EditDoctorForm key={doctor.id} doctor={doctor} />;
        return (
          <Screen title={TITLE}>
            <EmptyState
              icon="user-x"
              title="Doctor not found"
              message="They may have been deleted. Go back to see the clinic's doctors."
            />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
