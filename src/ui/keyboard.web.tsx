// A browser keeps the focused field in view by itself.
export { Fragment as KeyboardProvider } from 'react';
export { View as AboveKeyboard, ScrollView as FormScrollView } from 'react-native';

export const useKeyboardHeight = (): number => 0;
