import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Checkbox, Column, Text } from '@/components/ui';

interface FormCheckboxFieldProps {
  name: string;
  label: string;
  hint?: string;
  /** Runs before the value is stored. */
  onToggle?: (isChecked: boolean) => void;
}

export function FormCheckboxField({
  name,
  label,
  hint,
  onToggle,
}: FormCheckboxFieldProps): ReactNode {
  const { field } = useController({ name });
  const handleChange = (isChecked: boolean): void => {
    onToggle?.(isChecked);
    field.onChange(isChecked);
  };
  return (
    <Column gap="none">
      <Checkbox label={label} isChecked={field.value} onChange={handleChange} />
      {hint ? (
        <Text variant="small" isSecondary>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
