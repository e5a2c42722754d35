import { useQuery } from '@tanstack/react-query';
import type { Doctor, StaffMember } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { QueryScreen } from '@/components/layout';
import { useDoctors } from '@/features/doctors/hooks/useDoctors';
import { getClinicKey } from '@/shared/api/queryClient';
import { useMembership } from '@/shared/session/membership';
import { fetchStaff } from '../services/staff.service';

export interface StaffData {
  staff: StaffMember[];
  doctors: Doctor[];
}

/** Renders a screen once the clinic's staff and doctors are loaded. */
export function StaffGate({ children }: { children: (data: StaffData) => ReactNode }): ReactNode {
  const { clinicId } = useMembership();
  const staffQuery = useQuery({
    queryKey: getClinicKey(clinicId, 'staff'),
    queryFn: () => fetchStaff(clinicId),
  });
  const doctorsQuery = useDoctors();
  return (
    <QueryScreen title="Staff" query={staffQuery}>
      {(staff) => (
        <QueryScreen title="Staff" query={doctorsQuery}>
          {(doctors) => children({ staff, doctors })}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
