import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  Icon,
  Text,
  Touchable,
  useColors,
  type IconName,
} from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/tokens';

export interface TabItem {
  name: string;
  label: string;
  icon: IconName;
  unreadCount?: number;
}

const MAX_SHOWN_COUNT = 99;

export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: TabItem[] }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  if (tabs.length === 0) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, label, icon, unreadCount = 0 }) => {
        const isActive = state.routes[state.index]?.name === name;
        const color = isActive ? colors.primary : colors.textSecondary;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon name={icon} color={color} />
              {unreadCount > 0 ? (
                <View style={styles.count}>
                  <Text
                    variant="caption"
                    color={colors.onAccent}
                    allowFontScaling={false}
                    numberOfLines={1}
                  >
                    {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
                  </Text>
                </View>
              ) : (
                isActive && <View style={styles.dot} />
              )}
            </View>
            <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    maxWidth: sizes.contentWidth / 4,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    minHeight: sizes.mainAction,
    justifyContent: 'center',
  },
  pill: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radius.md },
  activePill: { backgroundColor: colors.primaryFill },
  dot: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.sm,
    width: sizes.dot,
    height: sizes.dot,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: spacing.md,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
