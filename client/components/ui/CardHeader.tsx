import type { ReactNode } from 'react';
import { Avatar } from './Avatar';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface CardHeaderProps {
  name: string;
  detail?: string | null;
  trailing?: ReactNode;
  /** Shown below `detail`, such as badges. */
  children?: ReactNode;
}

/** The avatar and name with which a person's or a clinic's Card starts. */
export function CardHeader({ name, detail, trailing, children }: CardHeaderProps): ReactNode {
  return (
    <Row gap="md">
      <Avatar name={name} />
      <Column gap="xs" isFlexible>
        <Column gap="none">
          <Text variant="strong">{name}</Text>
          {detail ? (
            <Text variant="small" isSecondary>
              {detail}
            </Text>
          ) : null}
        </Column>
        {children && (
          <Row gap="xs" isWrapping>
            {children}
          </Row>
        )}
      </Column>
      {trailing}
    </Row>
  );
}
