import { PRIORITIES, type Appointment } from '@turnwell/domain';
import { prioritySchema } from '@turnwell/domain/inputs';
import type { ReactNode } from 'react';
import { FormChoiceField, FormSheet, FormTextField, useServerForm } from '@/components/form';
import { PRIORITY_BADGES } from '../appointmentLabels';
import { changePriority } from '../services/appointment.service';

const PRIORITY_CHOICES = PRIORITIES.map((value) => ({
  value,
  label: PRIORITY_BADGES[value].label,
}));

export function PrioritySheet({
  appointment,
  onClose,
}: {
  appointment: Appointment;
  onClose: () => void;
}): ReactNode {
  const form = useServerForm({
    schema: prioritySchema,
    defaultValues: { priority: appointment.priority, priorityReason: '' },
    save: (input) => changePriority(appointment, input).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title="Change priority"
      subtitle={appointment.patient.name}
      onClose={onClose}
    >
      <FormChoiceField name="priority" label="Level" choices={PRIORITY_CHOICES} />
      <FormTextField
        name="priorityReason"
        label="Reason"
        hint="Needed for high and urgent. Only staff see it."
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
