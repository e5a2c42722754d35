import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** The web navigator only stacks an inactive tab behind the active one, where the keyboard can reach it. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={isHidden ? styles.hidden : styles.visible}>{children}</View>;
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
