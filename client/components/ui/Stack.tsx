import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type FlexStyle,
  type ViewProps,
} from 'react-native';
import { sizes, spacing, type Spacing } from '@/constants/tokens';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'sm',
  align,
  justify,
  isFlexible,
  style,
  ...props
}: StackProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

export function Row({
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactNode {
  return (
    <Column align="center" {...props} style={[styles.row, isWrapping && styles.wrapping, style]} />
  );
}

/** Shares the free width of a wrapping Row, or takes a new line when too little is left for text. */
export function WrappingColumn(props: Omit<StackProps, 'isFlexible' | 'style'>): ReactNode {
  const flexBasis = sizes.minColumnWidth * useWindowDimensions().fontScale;
  return <Column {...props} style={{ flexGrow: 1, flexShrink: 1, flexBasis }} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
