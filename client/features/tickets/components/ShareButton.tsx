import { useState, type ReactNode } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { Button, showToast, type ButtonProps } from '@/components/ui';
import { shareText } from '../sharing/shareText';

const CONFIRMATION_DURATION_MS = 2500;
const COPIED_PROPS = { label: 'Copied', accessibilityLabel: 'Copied', icon: 'check' } as const;

/** The button itself confirms a copy, because a toast would be behind an open Sheet. */
export function ShareButton({
  text,
  ...buttonProps
}: Omit<ButtonProps, 'onPress'> & { text: string }): ReactNode {
  const [isCopied, setIsCopied] = useState(false);
  const scheduleReset = useDebouncedCallback(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
  const handlePress = async (): Promise<void> => {
    try {
      setIsCopied((await shareText(text)).isCopied);
      scheduleReset();
    } catch {
      showToast('Could not share. Try again.', 'danger');
    }
  };
  return (
    <Button icon="share-2" {...buttonProps} {...(isCopied && COPIED_PROPS)} onPress={handlePress} />
  );
}
