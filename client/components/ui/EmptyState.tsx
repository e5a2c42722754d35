import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '@/constants/tokens';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { createThemedStyles, useColors } from './theme';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: ButtonProps | false;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Column align="center" style={styles.container}>
      <View style={styles.disc}>
        <Icon name={icon} size="lg" color={useColors().primary} />
      </View>
      <Text variant="heading" isCentered>
        {title}
      </Text>
      <Text isSecondary isCentered>
        {message}
      </Text>
      {action && <Button variant="primary" {...action} />}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { padding: spacing.lg },
  disc: { padding: spacing.md, borderRadius: radius.full, backgroundColor: colors.fill },
}));
