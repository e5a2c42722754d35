import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/colors';
import { radius, sizes, spacing } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useColors } from './theme';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ReactNode;
}

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps): ReactNode {
  const { fill, text } = useColors().tones[tone];
  return (
    <Row style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon ?? TONE_ICONS[tone] ?? 'info'} color={text} />
      <Column
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        gap="none"
        isFlexible
        style={styles.text}
      >
        {title ? (
          <Text variant="smallStrong" color={text}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" color={text}>
          {message}
        </Text>
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.md,
  },
  text: { paddingVertical: spacing.sm },
});
