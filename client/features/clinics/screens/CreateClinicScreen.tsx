import { clinicSchema } from '@turnwell/domain/inputs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormScreen, useServerForm } from '@/components/form';
import { goToTab, QueryScreen, Screen } from '@/components/layout';
import { Button, EmptyState } from '@/components/ui';
import { AccessNotice } from '@/features/auth/components/AccessNotice';
import { signOut } from '@/features/auth/services/auth.service';
import { useAccount } from '@/shared/session/membership';
import { ClinicFields } from '../components/ClinicFields';
import { useTimezones } from '../hooks/useTimezones';
import { createClinic } from '../services/clinic.service';
import { resolveTimezoneAlias } from '../timezones';

interface CreateClinicProps {
  /** The screen stands in for every staff screen, so it has Sign out in place of Back. */
  isFirstClinic?: boolean;
}

const TITLE = 'Create your clinic';

function CreateClinicForm({
  isFirstClinic,
  timezone,
}: CreateClinicProps & { timezone: string }): ReactNode {
  const form = useServerForm({
    schema: clinicSchema,
    defaultValues: { name: '', area: '', timezone, isPublic: undefined, language: 'en' },
    save: async (input) => {
      await createClinic(input);
      goToTab('/');
      router.push('/manage/doctors/new');
    },
  });
  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle="Step 1 of 3. A doctor and a schedule follow."
      isTab={isFirstClinic}
      submitLabel="Create clinic"
    >
      <AccessNotice />
      <ClinicFields />
      {isFirstClinic && (
        <Button label="Sign out" icon="log-out" variant="ghost" onPress={signOut} />
      )}
    </FormScreen>
  );
}

export function CreateClinicScreen({ isFirstClinic }: CreateClinicProps): ReactNode {
  const timezones = useTimezones();
  if (!useAccount().data?.user.canCreateClinic) {
    return (
      <Screen title="No access">
        <EmptyState
          icon="lock"
          title="Only an owner can create a clinic"
          message="Ask your clinic administrator if you need one."
        />
      </Screen>
    );
  }
  return (
    <QueryScreen title={TITLE} isTab={isFirstClinic} query={timezones}>
      {(options) => (
        <CreateClinicForm
          isFirstClinic={isFirstClinic}
          timezone={resolveTimezoneAlias(
            options,
            new Intl.DateTimeFormat().resolvedOptions().timeZone,
          )}
        />
      )}
    </QueryScreen>
  );
}
