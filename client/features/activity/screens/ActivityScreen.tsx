import {
  formatCount,
  formatDate,
  getZonedDate,
  getZonedTime,
  type ActivityAction,
  type ActivityDetails,
  type ActivityEntry,
} from '@turnwell/domain';
import type { ReactElement, ReactNode } from 'react';
import { PagedList, Screen } from '@/components/layout';
import { ListRow, RowGroup, type IconName } from '@/components/ui';
import { ROLE_LABELS } from '@/features/auth/roleLabels';
import { getClinicKey } from '@/shared/api/queryClient';
import { usePagedQuery } from '@/shared/api/usePagedQuery';
import { useMembership } from '@/shared/session/membership';
import { fetchActivityPage } from '../services/activity.service';

const ACTION_HEADINGS: Record<ActivityAction, { title: string; icon: IconName }> = {
  appointments_exported: { title: 'Appointments exported', icon: 'download' },
  patient_erased: { title: 'Patient erased', icon: 'trash-2' },
  staff_invited: { title: 'Staff invited', icon: 'mail' },
  staff_invitation_resent: { title: 'Invitation sent again', icon: 'mail' },
  staff_joined: { title: 'Staff joined', icon: 'user-check' },
  staff_role_changed: { title: 'Role changed', icon: 'repeat' },
  staff_removed: { title: 'Staff removed', icon: 'user-x' },
  display_key_replaced: { title: 'New display link', icon: 'monitor' },
};

function describeDetails({
  email,
  role,
  fromDate,
  toDate,
  doctorName,
  visitCount,
}: ActivityDetails): string {
  const range =
    fromDate &&
    toDate &&
    `${formatDate(fromDate, 'withYear')} to ${formatDate(toDate, 'withYear')}`;
  return [
    email,
    role && ROLE_LABELS[role],
    range,
    doctorName,
    visitCount && formatCount(visitCount, 'visit'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ActivityScreen(): ReactNode {
  const { clinicId, clinicName, timezone } = useMembership();
  const query = usePagedQuery({
    queryKey: getClinicKey(clinicId, 'activity'),
    fetchPage: (cursor) => fetchActivityPage(clinicId, cursor),
  });

  const renderEntry = ({ action, details, byDisplayName, at }: ActivityEntry): ReactElement => {
    const authorLine = `${byDisplayName} · ${formatDate(getZonedDate(at, timezone), 'withYear')}, ${getZonedTime(at, timezone)}`;
    return (
      <RowGroup>
        <ListRow
          {...ACTION_HEADINGS[action]}
          subtitle={`${describeDetails(details)}\n${authorLine}`.trim()}
        />
      </RowGroup>
    );
  };

  return (
    <Screen title="Activity" subtitle={clinicName} isFixed>
      <PagedList
        query={query}
        renderItem={renderEntry}
        emptyState={{
          icon: 'shield',
          title: 'No activity yet',
          message: 'Exports, erasures and staff changes appear here, with who did them and when.',
        }}
      />
    </Screen>
  );
}
