import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { brandColors, type Colors } from '@/constants/colors';
import { radius, sizes, spacing } from '@/constants/tokens';
import { useIsOnline } from '@/shared/connection/connectionStore';
import { detectDoubleTap } from './doubleTap';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';

type ButtonVariant = 'main' | 'primary' | 'secondary' | 'ghost' | 'danger' | 'onNavy';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `main` is the coral action; a screen has at most one. */
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces `label` for screen readers, where several buttons share a label. */
  accessibilityLabel?: string;
  isIconOnly?: boolean;
  isCompact?: boolean;
  /** Shares the free width of a Row. */
  isFlexible?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Sends a write, so it is disabled without a connection. */
  isWrite?: boolean;
  /** For a row that moves when tapped, which puts another row's button under a second tap. */
  ignoresDoubleTap?: boolean;
}

function getPalette(
  colors: Colors,
  variant: ButtonVariant,
): { fill: string; text: string; border?: string } {
  return {
    main: { fill: colors.accent, text: colors.onAccent },
    primary: { fill: colors.primary, text: colors.onPrimary },
    secondary: { fill: colors.card, text: colors.primary, border: colors.border },
    ghost: { fill: 'transparent', text: colors.primary },
    danger: colors.tones.danger,
    onNavy: { fill: brandColors.onNavyFill, text: brandColors.onNavy },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  accessibilityLabel = label,
  isIconOnly,
  isCompact,
  isFlexible,
  isLoading,
  isDisabled,
  isWrite,
  ignoresDoubleTap,
}: ButtonProps): ReactNode {
  const { fill, text, border = 'transparent' } = getPalette(useColors(), variant);
  const isOnline = useIsOnline();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading || (isWrite && !isOnline)}
      onPress={(event) => {
        if (!ignoresDoubleTap || !detectDoubleTap(event)) onPress();
      }}
      style={[
        styles.button,
        variant === 'main' && styles.main,
        isCompact && styles.compact,
        isIconOnly && styles.iconOnly,
        isFlexible && styles.flexible,
        { backgroundColor: fill, borderColor: border },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        icon && <Icon name={icon} size={isCompact && !isIconOnly ? 'sm' : 'md'} color={text} />
      )}
      {!isIconOnly && (
        <Text variant={isCompact ? 'smallStrong' : 'strong'} color={text} isCentered>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  main: { minHeight: sizes.mainAction },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm * 1.5,
    gap: spacing.xs * 1.5,
  },
  iconOnly: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  flexible: { flexGrow: 1 },
});
