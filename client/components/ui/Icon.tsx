import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { iconSizes } from '@/constants/tokens';
import { useColors } from './theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: string;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 'md', color }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <Feather aria-hidden name={name} size={iconSizes[size]} color={color ?? colors.textSecondary} />
  );
}
