import type { Doctor, Role, StaffMember } from '@turnwell/domain';
import type { RoleAssignmentInput } from '@turnwell/domain/inputs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { FormChoiceField } from '@/components/form';
import { Button, Card, Chips, Field, type Choice } from '@/components/ui';
import { ROLE_LABELS } from '@/features/auth/roleLabels';
import { toDoctorChoices } from '@/features/doctors/doctorChoices';
import type { StaffData } from './StaffGate';

interface RoleFieldsProps extends StaffData {
  /** Omitted for a new invitation. */
  member?: StaffMember;
}

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  receptionist: 'Books patients and runs every queue.',
  doctor: 'Sees and runs only their own schedules.',
  owner: 'Does everything, including settings and staff.',
};

const ROLE_CHOICES = (Object.keys(ROLE_DESCRIPTIONS) as Role[]).map((role) => ({
  value: role,
  label: ROLE_LABELS[role],
}));

const NO_DOCTOR: Choice<string | null> = { value: null, label: 'Does not see patients' };

/** The doctor that `member` holds, and every active one that nobody holds. */
function listLinkableDoctors({ staff, doctors, member }: RoleFieldsProps): Doctor[] {
  const linkedIds = new Set(staff.map(({ doctorId }) => doctorId));
  return doctors.filter(
    ({ id, active }) => id === member?.doctorId || (active && !linkedIds.has(id)),
  );
}

export function RoleFields(props: RoleFieldsProps): ReactNode {
  const { setValue, clearErrors } = useFormContext<RoleAssignmentInput>();
  const { value: role, onChange } = useController<RoleAssignmentInput, 'role'>({
    name: 'role',
  }).field;
  const changeRole = (nextRole: Role): void => {
    if (nextRole === 'receptionist') setValue('doctorId', null, { shouldDirty: true });
    clearErrors('doctorId');
    onChange(nextRole);
  };
  const doctorChoices = toDoctorChoices(listLinkableDoctors(props));

  return (
    <Card>
      <Field label="Role" hint={ROLE_DESCRIPTIONS[role]}>
        <Chips label="Role" choices={ROLE_CHOICES} value={role} onChange={changeRole} />
      </Field>
      {role === 'owner' && doctorChoices.length > 0 && (
        <FormChoiceField
          name="doctorId"
          label="Also works as"
          appearance="cards"
          choices={[NO_DOCTOR, ...doctorChoices]}
        />
      )}
      {role === 'doctor' && (
        <>
          <FormChoiceField
            name="doctorId"
            label="Which doctor"
            appearance="cards"
            choices={doctorChoices}
            hint={
              doctorChoices.length === 0
                ? 'No doctor is without an account. Add this doctor first.'
                : undefined
            }
          />
          <Button
            label="Add a doctor"
            icon="plus"
            variant="ghost"
            isCompact
            onPress={() => router.push('/manage/doctors/new')}
          />
        </>
      )}
    </Card>
  );
}
