import type { ReactElement } from 'react';
import { WhenWhole } from '@/components/when-whole';
import { SnapshotProvider } from '@/state/snapshot';

type ScreenLayout = (screen: { route: { name: string }; children: ReactElement }) => ReactElement;

/** For a navigator's `screenLayout`: only the named route shows before the journal is whole. */
export function screenLayoutWith(early: string): ScreenLayout {
  return function layOut({ route, children }) {
    const screen = <SnapshotProvider>{children}</SnapshotProvider>;
    return route.name === early ? screen : <WhenWhole>{screen}</WhenWhole>;
  };
}
