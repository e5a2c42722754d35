import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text } from 'react-native';

/** Has a screen reader speak `message` whenever it changes. It shows nothing. */
export function LiveAnnouncement({ message }: { message: string }): ReactNode {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (message && isFocused) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isFocused]);
  // Browsers have no announcement call; they watch a live region.
  return (
    Platform.OS === 'web' && (
      <Text role="status" aria-live="polite" style={styles.hidden}>
        {message}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
