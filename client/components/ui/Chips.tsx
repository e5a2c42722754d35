import { useRef, type ReactNode } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import { radius, spacing } from '@/constants/tokens';
import { Row } from './Stack';
import { Text } from './Text';
import { createThemedStyles, useColors } from './theme';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  isSelected,
  onPress,
  onLayout,
  role = 'radio',
}: ChipProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text
        variant="smallStrong"
        numberOfLines={1}
        color={isSelected ? colors.onPrimary : colors.text}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A single choice. The chips wrap, or with `isScrollable` stay on one line. */
export function Chips<Value>({
  label,
  choices,
  value,
  onChange,
  isScrollable,
}: ChoiceProps<Value> & { isScrollable?: boolean }): ReactNode {
  const styles = useStyles();
  const scrollerRef = useRef<ScrollView>(null);
  const scrollToChip = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    scrollerRef.current?.scrollTo({ x: Math.max(0, layout.x - spacing.xxl), animated: false });
  const chips = (
    <Row role="radiogroup" aria-label={label} isWrapping={!isScrollable}>
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          label={choice.label}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
          onLayout={isScrollable && choice.value === value ? scrollToChip : undefined}
        />
      ))}
    </Row>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      ref={scrollerRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.primary },
  scroller: { flexGrow: 0, flexShrink: 0 },
}));
