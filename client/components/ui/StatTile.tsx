import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '@/constants/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';

interface StatTileProps {
  icon: IconName;
  /** Null shows a dash. */
  value: number | null;
  unit?: string;
  label: string;
}

/** In a wrapping Row, three tiles share a line, or fewer with large text. */
const BASIS_PERCENT = 28;

export function StatTile({ icon, value, unit, label }: StatTileProps): ReactNode {
  const flexBasis = `${BASIS_PERCENT * useWindowDimensions().fontScale}%` as const;
  return (
    <View role="group" aria-label={label} style={[styles.cell, { flexBasis }]}>
      <Card gap="none" style={styles.tile}>
        <Icon name={icon} color={useColors().primary} />
        <Text variant="title" isCentered>
          {value ?? '–'}
          {value !== null && <Text variant="smallStrong">{unit}</Text>}
        </Text>
        <Text variant="label" isSecondary isCentered>
          {label}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, alignSelf: 'stretch' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
