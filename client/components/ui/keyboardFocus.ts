import type { Ref } from 'react';
import type { View } from 'react-native';

// iOS and Android manage the focus themselves. Browsers need keyboardFocus.web.ts.

export function useOpenerFocus(): void {}

export function useRetainedFocus(_isDisabled: boolean): Ref<View> {
  return null;
}
