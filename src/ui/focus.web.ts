import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import type * as Focus from './focus';

function focus(element: Element | null | undefined): boolean {
  if (element instanceof HTMLElement) element.focus({ preventScroll: true });
  return element === document.activeElement;
}

export const focusName: typeof Focus.focusName = (name) => ({ dataSet: { focusName: name } });

const nameOf = (element?: Element | null) => element?.getAttribute('data-focus-name');

export const useScreenFocus: typeof Focus.useScreenFocus = (ref) => {
  const last = useRef<{ element?: Element | null; name?: string | null }>({});
  useFocusEffect(
    useCallback(() => {
      const screen = ref.current as unknown as HTMLElement;
      function remember({ target }: Event) {
        // Not a field, which would bring up a phone's keyboard.
        const element = (target as Element).closest(':not(input, textarea)');
        last.current = { element, name: nameOf(element) };
      }
      screen.addEventListener('focusin', remember);
      const frame = requestAnimationFrame(() => {
        if (screen.matches(':focus-within') || document.activeElement?.closest('[aria-modal]')) return;
        const { element, name } = last.current;
        const places = [element, ...screen.querySelectorAll('[data-focus-name]')];
        if (!places.some((place) => nameOf(place) === name && focus(place))) focus(screen);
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
