import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { SheetPanelProps } from './SheetMotion.types';

// Android renders a Modal in its own window, which needs its own gesture root.
export { GestureHandlerRootView as SheetRoot } from 'react-native-gesture-handler';

const CLOSE_DISTANCE = 96;

/** Slides in, and closes when its header is dragged down. */
export function SheetPanel({ header, children, style, onClose }: SheetPanelProps): ReactNode {
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ top: dragOffset.get() }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > CLOSE_DISTANCE) onClose();
    });

  return (
    <Animated.View entering={SlideInDown} style={[style, dragStyle]}>
      <GestureDetector gesture={dragGesture}>{header}</GestureDetector>
      {children}
    </Animated.View>
  );
}
