import type { ReactNode } from 'react';
import { useJournal } from '@/state/services';
import { useSelected } from '@/state/snapshot';

/** Holds back whatever counts, sums or looks up, until a large journal has been read to its end. */
export function WhenWhole({ children }: { children: ReactNode }): ReactNode {
  return useSelected(useJournal(), ({ isWhole }) => isWhole) ? children : null;
}
