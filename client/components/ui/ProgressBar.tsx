import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, sizes } from '@/constants/tokens';
import { createThemedStyles } from './theme';

/** Decorative: show the figure as text beside it. `ratio` is from 0 to 1. */
export function ProgressBar({ ratio }: { ratio: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.track, styles.value, { width: `${ratio * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: sizes.progressBar, borderRadius: radius.full, backgroundColor: colors.divider },
  value: { backgroundColor: colors.primary },
}));
