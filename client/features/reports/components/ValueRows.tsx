import type { ReactNode } from 'react';
import { Row, Text } from '@/components/ui';

export interface LabelledValue {
  label: string;
  value: number | null;
  unit?: string;
}

export function ValueRows({ values }: { values: LabelledValue[] }): ReactNode {
  return values.map(({ label, value, unit = '' }, index) => (
    <Row key={index} accessible justify="space-between">
      <Text variant="small" isSecondary>
        {label}
      </Text>
      <Text variant="smallStrong">{value === null ? '–' : value + unit}</Text>
    </Row>
  ));
}
