import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/colors';
import { radius, spacing } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useColors } from './theme';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { fill, text } = useColors().tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size="xs" color={text} />}
      <Text variant="caption" color={text}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs / 2,
    borderRadius: radius.sm,
  },
});
