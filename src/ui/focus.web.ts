import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import type * as Focus from './focus';

function focus(element: Element | null | undefined): boolean {
  if (element instanceof HTMLElement) element.focus({ preventScroll: true });
  return element === document.activeElement;
}

export const useScreenFocus: typeof Focus.useScreenFocus = (ref) => {
  const last = useRef<Element | null>(null);
  useFocusEffect(
    useCallback(() => {
      const screen = ref.current as unknown as HTMLElement;
      // Not a field, which would bring up a phone's keyboard.
      const remember = ({ target }: Event) =>
        (last.current = (target as Element).closest(':not(input, textarea)'));
      screen.addEventListener('focusin', remember);
      const frame = requestAnimationFrame(() => {
        if (screen.matches(':focus-within') || document.activeElement?.closest('[aria-modal]')) return;
        if (!focus(last.current)) focus(screen);
      });
      return () => {
        screen.removeEventListener('focusin', remember);
        cancelAnimationFrame(frame);
      };
    }, [ref]),
  );
};

export const focusWithin: typeof Focus.focusWithin = (view) =>
  void focus((view as unknown as Element).querySelector('input, textarea, [tabindex="0"]'));

// The modal notes its opener too late when one of its fields takes the focus at once, and the opener may be gone.
export const useFocusReturn: typeof Focus.useFocusReturn = () => {
  const [places] = useState(() => [document.activeElement, document.activeElement?.closest('main')]);
  useEffect(() => () => void (document.activeElement === document.body && places.some(focus)), [places]);
};
