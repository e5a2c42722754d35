import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { radius, sizes, spacing } from '@/constants/tokens';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { createThemedStyles, useColors } from './theme';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because a bare switch is smaller than a touch target. */
export function SwitchRow({
  isOn,
  isLoading,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const thumbColor = isOn ? colors.onPrimary : colors.textSecondary;
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => isLoading || onChange(!isOn)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden style={[styles.track, isOn && styles.activeTrack]}>
            {isLoading ? (
              <ActivityIndicator color={thumbColor} style={styles.thumb} />
            ) : (
              <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
            )}
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: sizes.control,
    padding: spacing.xs / 2,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.fill,
  },
  activeTrack: {
    alignItems: 'flex-end',
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  thumb: { width: spacing.lg, height: spacing.lg, borderRadius: radius.full },
}));
