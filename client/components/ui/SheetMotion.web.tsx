import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SheetPanelProps } from './SheetMotion.types';

export const SheetRoot = View;

/** A downward drag reloads the page in phone browsers, so this panel has no gesture. */
export function SheetPanel({ header, children, style }: SheetPanelProps): ReactNode {
  return (
    <View style={style}>
      {header}
      {children}
    </View>
  );
}
