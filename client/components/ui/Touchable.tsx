import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacity, sizes } from '@/constants/tokens';
import { useRetainedFocus } from './keyboardFocus';

/** react-native-web presses only a button on Space, which keyboard users expect of every control. */
function getSpaceKeyProps({ role = 'button', disabled, onPress }: PressableProps): object | null {
  if (Platform.OS !== 'web' || role === 'button' || disabled) return null;
  return {
    onKeyDown: (event: GestureResponderEvent & Pick<KeyboardEvent, 'key' | 'repeat'>) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress?.(event);
    },
  };
}

/** A Pressable with the minimum target size and the pressed and disabled looks. */
export function Touchable({
  style,
  ...props
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }): ReactNode {
  const ref = useRetainedFocus(Boolean(props.disabled));
  return (
    <Pressable
      ref={ref}
      role="button"
      {...getSpaceKeyProps(props)}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
