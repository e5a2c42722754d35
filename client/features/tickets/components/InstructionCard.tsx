import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Text, useColors } from '@/components/ui';
import { radius, spacing } from '@/constants/tokens';
import type { TicketInstruction } from '../ticketInstruction';

/** The `accent` tone is the call itself, in solid coral and larger type. */
export function InstructionCard({ icon, tone, title, detail }: TicketInstruction): ReactNode {
  const colors = useColors();
  const isCall = tone === 'accent';
  const { fill, text } = isCall
    ? { fill: colors.accent, text: colors.onAccent }
    : colors.tones[tone];
  return (
    <Row gap="md" style={[styles.card, isCall && styles.call, { backgroundColor: fill }]}>
      <Icon name={icon} size="lg" color={text} />
      <Column gap="xs" align="flex-start" isFlexible>
        <Text role="heading" aria-level={2} variant={isCall ? 'title' : 'heading'} color={text}>
          {title}
        </Text>
        <Text variant={isCall ? 'heading' : 'body'} color={text}>
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radius.card },
  call: { paddingVertical: spacing.xl },
});
