import type { ReactNode } from 'react';
import { Column, type IconName } from '@/components/ui';
import { brandColors } from '@/constants/colors';
import { BoardIcon } from './BoardIcon';
import { BoardText } from './BoardText';

interface BoardMessageProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** An empty or error state that is readable across a room. */
export function BoardMessage({ icon, title, message, children }: BoardMessageProps): ReactNode {
  return (
    <Column isFlexible gap="md" align="center" justify="center">
      <BoardIcon name={icon} color={brandColors.coral} />
      <BoardText role="heading" variant="display" numberOfLines={3} isCentered>
        {title}
      </BoardText>
      <BoardText variant="heading" color={brandColors.onNavySecondary} numberOfLines={3} isCentered>
        {message}
      </BoardText>
      {children}
    </Column>
  );
}
