import type { Cents, MakeupSession } from '../types';

/** What the artist is still owed. */
export const balanceOf = ({ fee, depositPaid }: MakeupSession): Cents =>
  Math.max(0, (fee ?? 0) - (depositPaid ?? 0));
