import { memo, type ComponentType } from 'react';
import { useLoaded } from '@/ui/lazy';
import type * as All from './all';

type Screens = typeof All;

const loadScreens = () => import('./all');

/** A screen, or a part of one, that the Gallery does not wait for. */
export function later<Name extends keyof Screens>(name: Name): Screens[Name] {
  // The router draws a route again whenever it is covered or shown.
  return memo(function Later(props: object) {
    const Screen = useLoaded(loadScreens)?.[name] as ComponentType<object> | undefined;
    return Screen && <Screen {...props} />;
  }) as unknown as Screens[Name];
}
