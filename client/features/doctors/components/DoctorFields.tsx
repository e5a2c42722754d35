import { doctorSchema, flagSchema } from '@turnwell/domain/inputs';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormCheckboxField, FormTextField } from '@/components/form';
import { Card, Notice } from '@/components/ui';
import { useMembership } from '@/shared/session/membership';
import { useDoctors } from '../hooks/useDoctors';

export const doctorFormSchema = doctorSchema.omit({ active: true }).extend({ isSelf: flagSchema });

/** `doctorId` is undefined for a new doctor. */
export function DoctorFields({ doctorId }: { doctorId?: string }): ReactNode {
  const { setFocus } = useFormContext();
  const { doctorId: ownDoctorId } = useMembership();
  const doctors = useDoctors().data ?? [];
  const previousOwnDoctor = doctors.find(({ id }) => id === ownDoctorId && id !== doctorId);
  const isLinkedToOtherMember = doctors.some(
    ({ id, userId }) => id === doctorId && id !== ownDoctorId && userId,
  );

  return (
    <>
      <Card>
        <FormTextField
          name="displayName"
          label="Name"
          hint="As patients should see it, with any title."
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('specialty')}
        />
        <FormTextField
          name="specialty"
          label="Specialty"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('room')}
        />
        <FormTextField
          name="room"
          label="Room (optional)"
          hint="Shown and spoken when a token is called."
        />
        {!isLinkedToOtherMember && (
          <FormCheckboxField
            name="isSelf"
            label="This is me"
            hint={
              previousOwnDoctor
                ? `Replaces your link to ${previousOwnDoctor.displayName}.`
                : "You get this doctor's notifications, and their queue opens first."
            }
          />
        )}
      </Card>
      {isLinkedToOtherMember && (
        <Notice message="This doctor has a staff account. You can change that under Staff." />
      )}
    </>
  );
}
