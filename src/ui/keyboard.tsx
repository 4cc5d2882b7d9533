import type { ReactElement, Ref } from 'react';
import type { ScrollView, ScrollViewProps, ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

// Room for a field's suggestions or error between it and the keyboard.
const ROOM_UNDER_FIELD = 72;

/** Scrolls the focused field clear of the keyboard. */
export function FormScrollView({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_UNDER_FIELD}
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
    />
  );
}

/** Ends above the keyboard. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}

/** How much of the window's foot the keyboard covers. */
export const useKeyboardHeight = (): number =>
  useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
