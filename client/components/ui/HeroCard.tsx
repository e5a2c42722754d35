import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { brandColors } from '@/constants/colors';
import { radius, shadows, spacing } from '@/constants/tokens';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface HeroCardProps {
  label: string;
  figure?: string | number;
  /** Shown opposite the label. */
  note?: string;
  /** Text inside uses `brandColors.onNavy` or `onNavySecondary`. */
  children?: ReactNode;
}

export function HeroCard({ label, figure, note, children }: HeroCardProps): ReactNode {
  return (
    <Column role="group" aria-label={label} style={styles.card}>
      <Row justify="space-between" isWrapping>
        <View style={styles.pill}>
          <Text variant="label" color={brandColors.onNavy}>
            {label}
          </Text>
        </View>
        {note ? (
          <Text variant="small" color={brandColors.onNavySecondary}>
            {note}
          </Text>
        ) : null}
      </Row>
      {figure !== undefined && (
        <Text variant="hero" color={brandColors.onNavy} allowFontScaling={false}>
          {figure}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: brandColors.navy,
    boxShadow: shadows.card,
  },
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: brandColors.onNavyFill,
  },
});
