import type { AppointmentDetail } from '@turnwell/domain';
import { appointmentUpdateSchema, type AppointmentUpdateInput } from '@turnwell/domain/inputs';
import { useState, type ReactNode } from 'react';
import {
  FormChoiceField,
  FormNumberField,
  FormSheet,
  FormTextField,
  useServerForm,
} from '@/components/form';
import { Button, Row, Sheet, Text } from '@/components/ui';
import { SEX_CHOICES } from '../appointmentLabels';
import { updateAppointment } from '../services/appointment.service';

const PATIENT_FIELDS = ['name', 'phone', 'age', 'sex'] as const;

export function EditPatientSheet({
  appointment,
  onClose,
}: {
  appointment: AppointmentDetail;
  onClose: () => void;
}): ReactNode {
  const [initial] = useState({ ...appointment.patient, note: appointment.note });
  const [isAskingIdentity, setIsAskingIdentity] = useState(false);

  const form = useServerForm({
    schema: appointmentUpdateSchema,
    defaultValues: {
      name: initial.name,
      phone: initial.phone ?? '',
      age: initial.age,
      sex: initial.sex,
      note: initial.note ?? '',
    },
    save: async ({ isDifferentPerson, ...values }) => {
      // Only edited fields are sent, so another desk's concurrent edit of the others survives.
      const editedFields = [...PATIENT_FIELDS, 'note' as const].filter(
        (field) => values[field] !== initial[field],
      );
      const changes: AppointmentUpdateInput = Object.fromEntries(
        editedFields.map((field) => [field, values[field]]),
      );
      const isPatientEdited = PATIENT_FIELDS.some((field) => field in changes);
      if (isPatientEdited && appointment.hasOtherVisits && isDifferentPerson === undefined)
        return setIsAskingIdentity(true);
      await updateAppointment(appointment, { ...changes, isDifferentPerson });
      onClose();
    },
  });

  const answerIdentity = (isDifferentPerson: boolean): void => {
    setIsAskingIdentity(false);
    form.setValue('isDifferentPerson', isDifferentPerson);
    form.submit();
  };

  return (
    <FormSheet
      form={form}
      title="Edit patient"
      subtitle={`Token ${appointment.token}`}
      onClose={onClose}
    >
      <FormTextField name="name" label="Name" autoCapitalize="words" />
      <Row align="flex-start" isWrapping>
        <FormTextField name="phone" label="Phone" inputMode="tel" isFlexible />
        <FormNumberField name="age" label="Age" isFlexible />
      </Row>
      <FormChoiceField name="sex" label="Sex" choices={SEX_CHOICES} />
      <FormTextField name="note" label="Note" multiline />
      {isAskingIdentity && (
        <Sheet title="Is this the same person?" onClose={() => setIsAskingIdentity(false)}>
          <Text>
            {initial.name} has other visits. A correction changes those too; a different person gets
            a record of their own.
          </Text>
          <Button
            label="Correct their details"
            variant="primary"
            isWrite
            onPress={() => answerIdentity(false)}
          />
          <Button label="This is a different person" isWrite onPress={() => answerIdentity(true)} />
        </Sheet>
      )}
    </FormSheet>
  );
}
