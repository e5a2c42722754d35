import { emailSchema } from '@turnwell/domain/inputs';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice } from '@/components/ui';
import { useAccount } from '@/shared/session/membership';

/** Warns when the enclosing form's `email` is not the signed-in user's. */
export function SignedInNotice(): ReactNode {
  const user = useAccount().data?.user;
  const formEmail = emailSchema.safeParse(useWatch({ name: 'email' })).data;
  if (!user || user.email === formEmail) return null;
  return (
    <Notice
      tone="warning"
      message={`${user.displayName} is signed in on this device. Finishing here signs them out.`}
    />
  );
}
