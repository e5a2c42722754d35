import { useState, type ReactNode, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import { radius, spacing } from '@/constants/tokens';
import { Text } from './Text';
import { createThemedStyles, useColors } from './theme';
import { Touchable } from './Touchable';

interface SkipLinkProps {
  label: string;
  /** A View with `tabIndex={-1}`. */
  targetRef: RefObject<View | null>;
}

/** Moves a browser's keyboard focus past a long list. It is visible only while it has the focus. */
export function SkipLink({ label, targetRef }: SkipLinkProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  if (Platform.OS !== 'web') return null;
  return (
    <Touchable
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      onPress={() => targetRef.current?.focus()}
      style={[styles.link, !isFocused && styles.hidden]}
    >
      <Text variant="smallStrong" color={colors.onPrimary}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.primary,
  },
  hidden: { opacity: 0, pointerEvents: 'none' },
}));
