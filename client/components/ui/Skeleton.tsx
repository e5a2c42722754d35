import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { radius, spacing } from '@/constants/tokens';
import { Card } from './Card';
import { Column } from './Stack';
import { createThemedStyles, useColors } from './theme';

export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactNode {
  const styles = useStyles();
  return (
    <Column>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} gap="sm">
          <View style={[styles.line, styles.shortLine]} />
          <View style={styles.line} />
        </Card>
      ))}
      <ActivityIndicator aria-label="Loading" color={useColors().textSecondary} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { height: spacing.md, borderRadius: radius.xs, backgroundColor: colors.fill },
  shortLine: { width: '50%' },
}));
