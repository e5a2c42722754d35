import type { Appointment } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { Card, Field, Row, Text } from '@/components/ui';
import { useClinicToday } from '@/shared/session/membership';
import { formatAge, SEX_CHOICES } from '../appointmentLabels';

function PatientField({ label, value }: { label: string; value?: string | null }): ReactNode {
  return (
    <Field label={label}>
      <Text selectable>{value ?? '–'}</Text>
    </Field>
  );
}

export function PatientCard({
  patient,
  note,
}: Pick<Appointment, 'patient'> & { note?: string | null }): ReactNode {
  const today = useClinicToday();
  return (
    <Card>
      <Row gap="lg" align="flex-start" isWrapping>
        <PatientField label="Phone" value={patient.phone} />
        <PatientField label="Age" value={formatAge(patient, today)} />
        <PatientField
          label="Sex"
          value={SEX_CHOICES.find(({ value }) => value === patient.sex)?.label}
        />
      </Row>
      {note && <PatientField label="Note" value={note} />}
    </Card>
  );
}
