import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../boardLayout';

/** The size of the view that receives the returned `onLayout` handler; null until it is laid out. */
export function useElementSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  return [size, ({ nativeEvent: { layout } }) => setSize(layout.height > 0 ? layout : null)];
}
