import { getDoctorRestriction } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { Chips } from '@/components/ui';
import { useDoctors } from '@/features/doctors/hooks/useDoctors';
import { useMembership } from '@/shared/session/membership';

interface DoctorFilterProps {
  doctorId: string | null;
  onChange: (doctorId: string | null) => void;
}

/** Renders nothing for a doctor, or in a clinic with one active doctor. */
export function DoctorFilter({ doctorId, onChange }: DoctorFilterProps): ReactNode {
  const doctors = useDoctors().data?.filter(({ id, active }) => active || id === doctorId) ?? [];
  if (getDoctorRestriction(useMembership()) || (doctors.length < 2 && !doctorId)) return null;
  const choices = [
    { value: null, label: 'All doctors' },
    ...doctors.map(({ id, displayName }) => ({ value: id, label: displayName })),
  ];
  return (
    <Chips label="Doctor" choices={choices} value={doctorId} onChange={onChange} isScrollable />
  );
}
