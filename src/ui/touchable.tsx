import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

const styles = StyleSheet.create({
  // Not paler, which would cost muted text its contrast.
  hovered: { filter: 'brightness(0.96)' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

/** The base of everything that is tapped. */
export function Touchable({ role = 'button', onPress, style, ...rest }: TouchableProps): ReactElement {
  // In a browser the space bar presses only buttons, and a link that has no address takes no Enter.
  const key = role === 'link' ? 'Enter' : ' ';
  const keyboard = role !== 'button' && {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== key || rest.disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...rest}
      {...keyboard}
      role={role}
      onPress={() => onPress()}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}
