import type { PatientMatch } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { Button, Field, ListRow } from '@/components/ui';
import { describePatient } from '@/features/patients/patientLabels';
import { useClinicToday } from '@/shared/session/membership';

interface ReturningPatientProps {
  patient: PatientMatch;
  isLocked: boolean;
  onClear: () => void;
}

export function ReturningPatient({ patient, isLocked, onClear }: ReturningPatientProps): ReactNode {
  return (
    <Field label="Returning patient">
      <ListRow
        title={patient.name}
        subtitle={describePatient(patient, useClinicToday())}
        trailing={
          <Button
            label="Change"
            accessibilityLabel="Change patient"
            isCompact
            isDisabled={isLocked}
            onPress={onClear}
          />
        }
      />
    </Field>
  );
}
