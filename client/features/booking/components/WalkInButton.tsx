import type { Schedule } from '@turnwell/domain';
import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui';
import { WalkInSheet } from './WalkInSheet';

type WalkInButtonProps = { schedule: Schedule } & Pick<
  ButtonProps,
  'variant' | 'isCompact' | 'isFlexible'
>;

export function WalkInButton({ schedule, ...buttonProps }: WalkInButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Walk-in"
        icon="user-plus"
        isWrite
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && <WalkInSheet schedule={schedule} onClose={() => setIsOpen(false)} />}
    </>
  );
}
