import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';

interface StatTileProps {
  icon: IconName;
  /** Null shows a dash. */
  value: string | number | null;
  label: string;
  /** Tiles per line of a wrapping Row. */
  columnCount?: number;
}

export function StatTile({ icon, value, label, columnCount = 3 }: StatTileProps): ReactNode {
  return (
    <Card gap="none" style={[styles.tile, { flexBasis: `${100 / (columnCount + 1)}%` }]}>
      <Icon name={icon} color={useColors().primary} />
      <Text variant="title" isCentered>
        {value ?? '–'}
      </Text>
      <Text variant="label" isSecondary isCentered>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center', padding: spacing.sm },
});
