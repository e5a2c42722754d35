import { Children, Fragment, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, shadows, spacing, type Spacing } from '@/constants/tokens';
import { createThemedStyles } from './theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  gap?: Spacing;
  onPress?: () => void;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, gap = 'md', onPress, isSelected, style }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, { gap: spacing[gap] }, isSelected && styles.selected, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of ListRows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card gap="none" style={useStyles().rowGroup}>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryFill },
  rowGroup: { paddingVertical: spacing.none },
  divider: { height: 1, backgroundColor: colors.divider },
}));
