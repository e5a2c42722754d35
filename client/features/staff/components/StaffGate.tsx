import { useQuery } from '@tanstack/react-query';
import type { Doctor, StaffMember } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { getVisibleData, QueryFallback, Screen } from '@/components/layout';
import { useDoctors } from '@/features/doctors/hooks/useDoctors';
import { getClinicKey } from '@/shared/api/queryClient';
import { useMembership } from '@/shared/session/membership';
import { fetchStaff } from '../services/staff.service';

export interface StaffData {
  staff: StaffMember[];
  doctors: Doctor[];
}

/** Renders a screen once the clinic's staff and doctors are loaded. Only an owner can load them. */
export function StaffGate({ children }: { children: (data: StaffData) => ReactNode }): ReactNode {
  const { clinicId } = useMembership();
  const staffQuery = useQuery({
    queryKey: getClinicKey(clinicId, 'staff'),
    queryFn: () => fetchStaff(clinicId),
  });
  const doctorsQuery = useDoctors();
  const staff = getVisibleData(staffQuery);
  const doctors = getVisibleData(doctorsQuery);
  if (staff && doctors) return children({ staff, doctors });
  return (
    <Screen title="Staff">
      <QueryFallback query={staff ? doctorsQuery : staffQuery} />
    </Screen>
  );
}
