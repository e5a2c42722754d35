import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon name={isChecked ? 'check-square' : 'square'} color={useColors().primary} />
      <Text>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
