import { addDays, formatDate, listDates } from '@turnwell/domain';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { createThemedStyles, Text, Touchable, useColors } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/tokens';

interface DateStripProps {
  today: string;
  selectedDate: string;
  onSelect: (date: string) => void;
}

const DAY_RANGE = 30;

export function listStripDates(today: string): string[] {
  return listDates(addDays(today, -DAY_RANGE), addDays(today, DAY_RANGE));
}

export const DateStrip = memo(function DateStrip({
  today,
  selectedDate,
  onSelect,
}: DateStripProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const list = useRef<FlatList<string>>(null);
  const width = sizes.mainAction * Math.max(1, useWindowDimensions().fontScale);
  const length = width + spacing.sm;
  const dates = listStripDates(today);
  const selectedIndex = dates.indexOf(selectedDate);
  const firstVisibleIndex = Math.max(0, selectedIndex - 1);
  useEffect(() => list.current?.scrollToIndex({ index: firstVisibleIndex }), [firstVisibleIndex]);

  return (
    <FlatList
      ref={list}
      role="radiogroup"
      aria-label="Date"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      data={dates}
      extraData={selectedDate}
      keyExtractor={(date) => date}
      initialScrollIndex={firstVisibleIndex}
      getItemLayout={(_, index) => ({ index, length, offset: index * length })}
      renderItem={({ item: date, index }) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? colors.onPrimary : colors.text;
        return (
          <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={formatDate(date, 'long')}
            // The keyboard steps through neighbouring days instead of stopping at all of them.
            tabIndex={Math.abs(index - selectedIndex) <= 1 ? 0 : -1}
            onPress={() => onSelect(date)}
            style={[styles.day, { width }, isSelected && styles.selectedDay]}
          >
            <Text variant="caption" color={color}>
              {date === today ? 'Today' : formatDate(date, 'weekday')}
            </Text>
            <Text variant="caption" color={color}>
              {formatDate(date, 'dayMonth')}
            </Text>
          </Touchable>
        );
      }}
    />
  );
});

const useStyles = createThemedStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  day: {
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  selectedDay: { backgroundColor: colors.primary },
}));
