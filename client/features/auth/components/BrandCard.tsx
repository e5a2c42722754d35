import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import markImage from '@/assets/mark.png';
import { Column, Row, Text } from '@/components/ui';
import { brandColors } from '@/constants/colors';
import { radius, sizes, spacing } from '@/constants/tokens';

const MARK_SIZE = sizes.avatar * 2;

export function BrandCard(): ReactNode {
  return (
    <Row gap="none" style={styles.card}>
      <Image aria-hidden source={markImage} style={styles.mark} />
      <Column gap="none" isFlexible style={styles.text}>
        <Text variant="heading" color={brandColors.onNavy}>
          Turnwell
        </Text>
        <Text variant="small" color={brandColors.onNavySecondary}>
          Appointments and queues
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: spacing.md, borderRadius: radius.lg, backgroundColor: brandColors.navy },
  text: { paddingVertical: spacing.sm },
  mark: { width: MARK_SIZE, height: MARK_SIZE },
});
