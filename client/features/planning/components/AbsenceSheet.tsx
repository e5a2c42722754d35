import { formatDate, type Absence, type Doctor } from '@turnwell/domain';
import { absenceSchema, type DateRange } from '@turnwell/domain/inputs';
import type { ReactNode } from 'react';
import { FormSheet, FormTextField, useServerForm } from '@/components/form';
import { Notice } from '@/components/ui';
import { useMembership } from '@/shared/session/membership';
import { describeAbsence } from '../absenceLabels';
import { recordAbsence } from '../services/planning.service';

interface AbsenceSheetProps {
  doctor: Doctor;
  range: DateRange;
  preview: Absence;
  onRecorded: () => void;
  onClose: () => void;
}

export function AbsenceSheet({
  doctor,
  range,
  preview,
  onRecorded,
  onClose,
}: AbsenceSheetProps): ReactNode {
  const { clinicId } = useMembership();
  const form = useServerForm({
    schema: absenceSchema,
    defaultValues: { ...range, reason: '' },
    save: (input) => recordAbsence(clinicId, doctor.id, input).then(onRecorded),
  });
  return (
    <FormSheet
      form={form}
      title="Cancel these schedules?"
      subtitle={`${formatDate(range.fromDate)} to ${formatDate(range.toDate)} · ${doctor.displayName}`}
      submitLabel="Cancel schedules"
      isDestructive
      onClose={onClose}
    >
      <Notice
        tone="warning"
        title={describeAbsence(preview)}
        message="All of them are cancelled. This cannot be undone."
      />
      <FormTextField name="reason" label="Reason" hint="Only staff see this." />
    </FormSheet>
  );
}
