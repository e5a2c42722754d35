import { signInSchema } from '@turnwell/domain/inputs';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormFooter, FormTextField, useServerForm } from '@/components/form';
import { Screen } from '@/components/layout';
import { Card, Notice } from '@/components/ui';
import { useIsSignedIn, useSessionStore } from '@/shared/session/sessionStore';
import { EmailField } from '../components/EmailField';
import { signIn } from '../services/auth.service';

function SignInForm(): ReactNode {
  const signOutReason = useSessionStore((state) => state.signOutReason);
  const form = useServerForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    save: signIn,
  });
  return (
    <FormProvider {...form}>
      <Screen title="Sign in" subtitle="Turnwell for clinic staff" isTab>
        {signOutReason ? <Notice tone="warning" message={signOutReason} /> : null}
        <Card>
          <EmailField enterKeyHint="next" onSubmitEditing={() => form.setFocus('password')} />
          <FormTextField
            name="password"
            label="Password"
            secureTextEntry
            autoCapitalize="none"
            autoComplete="current-password"
            enterKeyHint="done"
            onSubmitEditing={form.submit}
          />
          <FormFooter form={form} submitLabel="Sign in" />
        </Card>
      </Screen>
    </FormProvider>
  );
}

/** The form unmounts on sign-in, so the next user of the device finds it empty. */
export function SignInScreen(): ReactNode {
  return useIsSignedIn() ? <Redirect href="/" /> : <SignInForm />;
}
