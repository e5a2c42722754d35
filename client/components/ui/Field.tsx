import type { ReactNode } from 'react';
import { radius, sizes, spacing, typography } from '@/constants/tokens';
import { Column, WrappingColumn } from './Stack';
import { Text } from './Text';
import { createThemedStyles, useColors } from './theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares the width of a wrapping Row. */
  isFlexible?: boolean;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  isFlexible,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const colors = useColors();
  const Container = isFlexible ? WrappingColumn : Column;
  return (
    <Container gap="xs">
      <Text variant="label" isSecondary>
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="small" color={colors.tones.danger.text}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" isSecondary>
          {hint}
        </Text>
      ) : null}
    </Container>
  );
}

export const useInputStyles = createThemedStyles((colors) => ({
  input: {
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingLeft: spacing.md,
    paddingRight: spacing.md,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: colors.border,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  invalid: { borderColor: colors.tones.danger.text },
  readOnly: { backgroundColor: colors.fill },
}));
