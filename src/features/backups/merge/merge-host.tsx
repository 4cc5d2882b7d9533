import type { ReactElement } from 'react';
import { create } from 'zustand';

/** Handed its sheet, so that none of the merge's code is part of the app's start. */
export const useMergeSheet = create<ReactElement | null>(() => null);

export function MergeHost(): ReactElement | null {
  return useMergeSheet();
}
