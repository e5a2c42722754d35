import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { goToTab, QueryView, Screen } from '@/components/layout';
import { Avatar, Button, ListRow, RowGroup } from '@/components/ui';
import { useAccount, useSelectedMembership } from '@/shared/session/membership';
import { selectClinic } from '@/shared/session/sessionStore';
import { AccessNotice } from '../components/AccessNotice';
import { ROLE_LABELS } from '../roleLabels';
import { signOut } from '../services/auth.service';

/** With `isTab` it stands in for a staff screen until a clinic is chosen; without, it is the switcher. */
export function ClinicPickerScreen({ isTab }: { isTab?: boolean }): ReactNode {
  const account = useAccount();
  const currentClinicId = useSelectedMembership()?.clinicId;
  const openClinic = (clinicId: string): void => {
    selectClinic(clinicId);
    if (!isTab) goToTab('/');
  };
  return (
    <Screen
      title="Choose a clinic"
      subtitle={account.data?.user.email}
      isTab={isTab}
      footer={isTab && <Button label="Sign out" variant="ghost" onPress={signOut} />}
    >
      <AccessNotice />
      <QueryView query={account}>
        {({ memberships }) => (
          <RowGroup>
            {memberships.map(({ clinicId, clinicName, role }) => (
              <ListRow
                key={clinicId}
                title={clinicName}
                subtitle={`${ROLE_LABELS[role]}${clinicId === currentClinicId ? ' · Current' : ''}`}
                leading={<Avatar name={clinicName} />}
                onPress={() => openClinic(clinicId)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      {account.data?.user.canCreateClinic && (
        <Button label="Create a clinic" icon="plus" onPress={() => router.push('/create-clinic')} />
      )}
    </Screen>
  );
}
