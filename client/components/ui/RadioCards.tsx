import type { ReactNode } from 'react';
import { radius, sizes, spacing } from '@/constants/tokens';
import type { ChoiceProps } from './Chips';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { createThemedStyles, useColors } from './theme';
import { Touchable } from './Touchable';

export function RadioCards<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Column role="radiogroup" aria-label={label}>
      {choices.map((choice, index) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.card, isSelected && styles.selected]}
          >
            <Icon
              name={isSelected ? 'check-circle' : 'circle'}
              color={isSelected ? colors.primary : undefined}
            />
            <Column gap="none" isFlexible>
              <Text variant="strong">{choice.label}</Text>
              {choice.description ? (
                <Text variant="small" isSecondary>
                  {choice.description}
                </Text>
              ) : null}
            </Column>
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryFill },
}));
