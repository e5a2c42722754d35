import { useState, type ReactNode } from 'react';
import { QueryView, Screen } from '@/components/layout';
import { Badge, Card, CardHeader, ListRow, RowGroup, Section } from '@/components/ui';
import { ROLE_LABELS } from '@/features/auth/roleLabels';
import { useAccount } from '@/shared/session/membership';
import { NameSheet } from '../components/NameSheet';
import { PasswordSheet } from '../components/PasswordSheet';

export function ProfileScreen(): ReactNode {
  const account = useAccount();
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Screen title="Profile">
      <QueryView query={account}>
        {({ user, memberships }) => (
          <>
            <Card>
              <CardHeader name={user.displayName} detail={user.email} />
            </Card>
            <Section title="Account">
              <RowGroup>
                <ListRow title="Change name" icon="edit-2" onPress={() => setOpenSheet('name')} />
                <ListRow
                  title="Change password"
                  icon="lock"
                  onPress={() => setOpenSheet('password')}
                />
              </RowGroup>
            </Section>
            <Section title="Your clinics">
              <RowGroup>
                {memberships.map(({ clinicId, clinicName, role }) => (
                  <ListRow
                    key={clinicId}
                    title={clinicName}
                    icon="home"
                    trailing={<Badge label={ROLE_LABELS[role]} />}
                  />
                ))}
              </RowGroup>
            </Section>
            {openSheet === 'name' && (
              <NameSheet displayName={user.displayName} onClose={closeSheet} />
            )}
            {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
