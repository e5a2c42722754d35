import { signInSchema } from '@turnwell/domain/inputs';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormFooter, useServerForm } from '@/components/form';
import { Screen } from '@/components/layout';
import { Button, Card, Row } from '@/components/ui';
import { useIsSignedIn } from '@/shared/session/sessionStore';
import { AccessNotice } from '../components/AccessNotice';
import { BrandCard } from '../components/BrandCard';
import { EmailField } from '../components/EmailField';
import { PasswordField } from '../components/PasswordField';
import { signIn } from '../services/auth.service';

function SignInForm(): ReactNode {
  const form = useServerForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    save: signIn,
  });
  const openWithEmail = (pathname: string): void => {
    const email = form.getValues('email').trim();
    router.push({ pathname, params: email ? { email } : {} });
  };
  return (
    <FormProvider {...form}>
      <Screen title="Sign in" subtitle="For clinic staff. Patients need no account." isTab>
        <AccessNotice fallback={<BrandCard />} />
        <Card>
          <EmailField enterKeyHint="next" onSubmitEditing={() => form.setFocus('password')} />
          <PasswordField onSubmitEditing={form.submit} />
          <FormFooter form={form} submitLabel="Sign in" />
        </Card>
        <Row gap="none" justify="space-around" isWrapping>
          <Button
            label="Forgot password"
            variant="ghost"
            isCompact
            onPress={() => openWithEmail('/reset-password')}
          />
          <Button
            label="I have an invitation"
            variant="ghost"
            isCompact
            onPress={() => openWithEmail('/accept-invitation')}
          />
        </Row>
      </Screen>
    </FormProvider>
  );
}

/** The form unmounts on sign-in, so the next user of the device finds it empty. */
export function SignInScreen(): ReactNode {
  return useIsSignedIn() ? <Redirect href="/" /> : <SignInForm />;
}
