import type { ReactElement, ReactNode } from 'react';
import { useJournal } from '@/state/services';
import { useSelected } from '@/state/snapshot';

/** Holds back whatever counts, sums or looks up, until a large journal has been read to its end. */
export function WhenWhole({ children }: { children: ReactNode }): ReactNode {
  return useSelected(useJournal(), ({ isWhole }) => isWhole) ? children : null;
}

/** For a navigator's `screenLayout`: only the named route shows before the journal is whole. */
export function wholeExceptFor(
  early: string,
): (screen: { route: { name: string }; children: ReactElement }) => ReactElement {
  return function layOut({ route, children }) {
    return route.name === early ? children : <WhenWhole>{children}</WhenWhole>;
  };
}
