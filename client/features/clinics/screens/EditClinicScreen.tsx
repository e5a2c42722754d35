import type { Clinic } from '@turnwell/domain';
import { clinicSchema } from '@turnwell/domain/inputs';
import type { ReactNode } from 'react';
import { FormScreen, useChangeFilter, useServerForm } from '@/components/form';
import { goBack, QueryScreen } from '@/components/layout';
import { showToast } from '@/components/ui';
import { ClinicFields } from '../components/ClinicFields';
import { useClinic } from '../hooks/useClinic';
import { updateClinic } from '../services/clinic.service';

const TITLE = 'Edit clinic';

function EditClinicForm({ clinic }: { clinic: Clinic }): ReactNode {
  const filterChanges = useChangeFilter(clinic);
  const form = useServerForm({
    schema: clinicSchema,
    defaultValues: clinic,
    save: async (input) => {
      await updateClinic(clinic.id, filterChanges(input));
      showToast('Clinic saved');
      goBack();
    },
  });
  return (
    <FormScreen form={form} title={TITLE}>
      <ClinicFields />
    </FormScreen>
  );
}

export function EditClinicScreen(): ReactNode {
  return (
    <QueryScreen title={TITLE} query={useClinic()}>
      {(clinic) => <EditClinicForm clinic={clinic} />}
    </QueryScreen>
  );
}
