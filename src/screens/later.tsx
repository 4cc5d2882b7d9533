import type { ReactElement } from 'react';
import { useLoaded } from '@/ui/lazy';
import type * as Screens from './all';

const loadScreens = () => import('./all');

/** A screen that the Gallery does not wait for. */
export function later(name: keyof typeof Screens): () => ReactElement | undefined {
  return function Later() {
    const Screen = useLoaded(loadScreens)?.[name];
    return Screen && <Screen />;
  };
}
