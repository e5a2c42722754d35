import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { Tone } from '@/constants/colors';
import { radius, shadows, sizes, spacing } from '@/constants/tokens';
import { Notice } from './Notice';

const SUCCESS_DURATION_MS = 2500;
const PROBLEM_DURATION_MS = 6000;

// Every toast uses the library's default type and carries its tone in `props`.
const TOAST_CONFIG: ToastConfig = {
  success: ({ isVisible, text1 = '', props }) =>
    isVisible && (
      <View style={styles.toast}>
        <Notice message={text1} tone={props.tone} />
      </View>
    ),
};

export function showToast(message: string, tone: Tone = 'success'): void {
  Toast.show({
    text1: message,
    props: { tone },
    visibilityTime: tone === 'success' ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS,
  });
}

/** Taps pass through a toast, so it never blocks the control beneath it. */
export function ToastHost(): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <Toast
        config={TOAST_CONFIG}
        swipeable={false}
        topOffset={useSafeAreaInsets().top + spacing.sm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { pointerEvents: 'none' },
  toast: {
    width: '92%',
    maxWidth: sizes.sheetWidth,
    borderRadius: radius.md,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
});
