import type { Doctor, Role, StaffMember } from '@turnwell/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge, Card, CardHeader, Icon } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { ROLE_LABELS } from '@/features/auth/roleLabels';
import { useIsCurrentUser } from '../hooks/useIsCurrentUser';

const ROLE_TONES: Record<Role, Tone> = { owner: 'accent', receptionist: 'info', doctor: 'success' };

export function StaffCard({
  member,
  doctors,
}: {
  member: StaffMember;
  doctors: Doctor[];
}): ReactNode {
  const { id, displayName, email, role, doctorId } = member;
  const doctor = doctors.find((candidate) => candidate.id === doctorId);
  const isCurrentUser = useIsCurrentUser(member);
  return (
    <Card onPress={() => router.push(`/staff/${id}`)}>
      <CardHeader
        name={displayName ?? email}
        detail={displayName && email}
        trailing={<Icon name="chevron-right" />}
      >
        <Badge label={ROLE_LABELS[role]} tone={ROLE_TONES[role]} />
        {doctor && <Badge label={doctor.displayName} icon="link" />}
        {isCurrentUser && <Badge label="You" />}
      </CardHeader>
    </Card>
  );
}
