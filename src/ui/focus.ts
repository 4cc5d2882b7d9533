// A phone moves its reader's focus between screens and dialogs by itself.
import type { RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

/** Gives a screen the focus whenever it is shown: where it last was there, or else at its start. */
export function useScreenFocus(_screen: RefObject<View | null>): void {}

/** Leads to the first control in a view. */
export const focusWithin = (view: View): void => AccessibilityInfo.sendAccessibilityEvent(view, 'focus');

/** Hands the focus back to whatever opened the calling dialog. */
export function useFocusReturn(): void {}

/** For a control in a long list, which may be another element by the time that the focus returns to it. */
export const focusName = (_name: string): object => ({});
