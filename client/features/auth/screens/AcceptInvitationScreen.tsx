import { invitationAcceptanceSchema, MIN_PASSWORD_LENGTH } from '@turnwell/domain/inputs';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormScreen, FormTextField, useServerForm } from '@/components/form';
import { goToTab } from '@/components/layout';
import { Card, showToast } from '@/components/ui';
import { AccessCodeFields, type AccessCodeParams } from '../components/AccessCodeFields';
import { PasswordField } from '../components/PasswordField';
import { SignedInNotice } from '../components/SignedInNotice';
import { acceptInvitation } from '../services/auth.service';

function InvitationForm({ email = '', code = '' }: AccessCodeParams): ReactNode {
  const form = useServerForm({
    schema: invitationAcceptanceSchema,
    defaultValues: { email, code, displayName: '', password: '' },
    save: async (input) => {
      await acceptInvitation(input);
      showToast('Invitation accepted');
      goToTab('/');
    },
    errorMessages: {
      invalid_credentials:
        'This e-mail already has an account. Enter its current password, or reset it from Sign in.',
    },
  });
  return (
    <FormScreen form={form} title="Accept your invitation" submitLabel="Join the clinic">
      <SignedInNotice />
      <Card>
        <AccessCodeFields nextFieldName="displayName" />
        <FormTextField
          name="displayName"
          label="Your name"
          placeholder="If you are new to Turnwell"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          isNew
          label="Password"
          hint={`Choose one of at least ${MIN_PASSWORD_LENGTH} characters. If you already use Turnwell, enter your current one.`}
          onSubmitEditing={form.submit}
        />
      </Card>
    </FormScreen>
  );
}

export function AcceptInvitationScreen(): ReactNode {
  const { email, code } = useLocalSearchParams<AccessCodeParams>();
  return <InvitationForm key={code} email={email} code={code} />;
}
