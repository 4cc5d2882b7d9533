import { useRef, type ReactElement, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { isSecondTap, noteTouch } from './second-tap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Return the promise of any work: the control takes no other press until that has ended. */
  onPress: () => unknown;
  /** For a stepper or an arrow, where each of several quick taps is meant. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

const styles = StyleSheet.create({
  // Not paler, which would cost muted text its contrast.
  hovered: { filter: 'brightness(0.96)' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

/** The base of everything that is tapped. A tap happens once: the second of a double tap does nothing. */
export function Touchable({
  role = 'button',
  onPress,
  repeats,
  style,
  ...rest
}: TouchableProps): ReactElement {
  const isWorking = useRef(false);
  function press(event?: GestureResponderEvent) {
    if ((isSecondTap(event) && !repeats) || isWorking.current) return;
    const work = onPress();
    if (!(work instanceof Promise)) return;
    isWorking.current = true;
    return work.finally(() => (isWorking.current = false));
  }
  // In a browser the space bar presses only buttons, and a link that has no address takes no Enter.
  const key = role === 'link' ? 'Enter' : ' ';
  const keyboard = role !== 'button' && {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== key || rest.disabled) return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
  return (
    <Pressable
      {...rest}
      {...keyboard}
      role={role}
      onTouchStart={noteTouch}
      onPress={press}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}
