import type { GestureResponderEvent } from 'react-native';
import { sizes } from '@/constants/tokens';

const DOUBLE_TAP_MS = 400;
let previousTap = { time: 0, pageY: 0 };

/** Records a tap, and returns whether it repeats the previous recorded one. A key press never does. */
export function detectDoubleTap(event?: GestureResponderEvent): boolean {
  const { time, pageY } = previousTap;
  previousTap = { time: Date.now(), pageY: event?.nativeEvent?.pageY || NaN };
  return (
    previousTap.time - time < DOUBLE_TAP_MS &&
    Math.abs(previousTap.pageY - pageY) < sizes.touchTarget / 2
  );
}
