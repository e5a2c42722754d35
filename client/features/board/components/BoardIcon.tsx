import Feather from '@expo/vector-icons/Feather';
import { use, type ReactNode } from 'react';
import type { IconName } from '@/components/ui';
import { boardSizes } from '../boardTokens';
import { ScaleContext } from './BoardText';

/** A decorative icon that is sized to the screen. */
export function BoardIcon({ name, color }: { name: IconName; color: string }): ReactNode {
  return (
    <Feather aria-hidden name={name} size={boardSizes.icon * use(ScaleContext)} color={color} />
  );
}
