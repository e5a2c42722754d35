import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormScreen, useServerForm } from '@/components/form';
import { goBack, QueryScreen } from '@/components/layout';
import { showToast } from '@/components/ui';
import { describeError } from '@/shared/api/errors';
import { useMembership } from '@/shared/session/membership';
import { DoctorFields, doctorFormSchema } from '../components/DoctorFields';
import { useDoctors } from '../hooks/useDoctors';
import { createDoctor, linkOwnDoctor } from '../services/doctor.service';

const TITLE = 'Add doctor';

function showLinkFailure(error: unknown): void {
  showToast(`Doctor added, but "This is me" was not saved. ${describeError(error)}`, 'warning');
}

function NewDoctorForm({ doctorCount }: { doctorCount: number }): ReactNode {
  const { clinicId } = useMembership();
  const [isSetup] = useState(doctorCount === 0);
  const form = useServerForm({
    schema: doctorFormSchema,
    defaultValues: { displayName: '', specialty: '', room: '', isSelf: false },
    save: async ({ isSelf, ...input }) => {
      const { id } = await createDoctor(clinicId, input);
      if (!isSetup) showToast('Doctor added');
      // The form closes after a failed link too: saving again would add the doctor twice.
      if (isSelf) await linkOwnDoctor(clinicId, id).catch(showLinkFailure);
      if (isSetup) router.replace('/manage/schedules/new?isSetup=true');
      else goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={isSetup ? 'Add your first doctor' : TITLE}
      subtitle={isSetup ? 'Step 2 of 3' : undefined}
      submitLabel={TITLE}
    >
      <DoctorFields />
    </FormScreen>
  );
}

/** A clinic's first doctor leads on to a first schedule. */
export function NewDoctorScreen(): ReactNode {
  return (
    <QueryScreen title={TITLE} query={useDoctors()}>
      {(doctors) => <NewDoctorForm doctorCount={doctors.length} />}
    </QueryScreen>
  );
}
