import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typography, type TextVariant } from '@/constants/tokens';
import { useColors } from './theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  isSecondary?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color,
  isSecondary,
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const textColor = color ?? (isSecondary ? colors.textSecondary : colors.text);
  return (
    <NativeText
      {...props}
      style={[
        styles.base,
        styles[variant],
        isCentered && styles.centered,
        { color: textColor },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
