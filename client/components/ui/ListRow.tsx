import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useColors, useIsNarrow } from './theme';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  /** Must not be interactive when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const content = (
    <>
      {icon ? <Icon name={icon} color={colors.primary} /> : leading}
      <Column gap="none" isFlexible>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="small" isSecondary>
            {subtitle}
          </Text>
        ) : null}
        {isNarrow && <Row>{trailing}</Row>}
      </Column>
      {!isNarrow && trailing}
      {onPress && <Icon name="chevron-right" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.mainAction,
    paddingVertical: spacing.sm,
  },
});
