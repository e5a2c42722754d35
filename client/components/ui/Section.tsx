import type { ReactNode } from 'react';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column>
      <Row justify="space-between">
        <Text role="heading" aria-level={2} variant="label" isSecondary>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
