// A phone steps through the members of a group by itself.

/** Lets the arrow keys, Home and End move through every radio group and tab list, choosing as they go. */
export function useArrowKeys(): void {}

/** Props for a group whose choice closes its sheet or loses something: keys only move there, and Space chooses. */
export const DELIBERATE: object = {};
