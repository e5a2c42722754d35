import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, sizes } from '@/constants/tokens';
import { Text } from './Text';
import { createThemedStyles, useColors, useIsNarrow } from './theme';

function getInitials(name: string): string {
  const words = name.replace(/^(Dr|Prof)\.?\s+/i, '').match(/\p{L}[\p{L}\p{M}]*/gu) ?? [];
  return words
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

/** Decorative, so it leaves its width to the name in a narrow layout. */
export function Avatar({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  if (useIsNarrow()) return null;
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="smallStrong" color={colors.primary} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
}));
