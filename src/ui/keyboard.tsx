import type { ReactElement } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

// Room for a field's suggestions or error between it and the keyboard.
const ROOM_UNDER_FIELD = 72;

/** Scrolls the focused field clear of the keyboard. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView bottomOffset={ROOM_UNDER_FIELD} keyboardShouldPersistTaps="handled" {...props} />
  );
}

/** Ends above the keyboard. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
