import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface SheetPanelProps {
  header: ReactElement;
  children: ReactNode;
  style: StyleProp<ViewStyle>;
  onClose: () => void;
}
