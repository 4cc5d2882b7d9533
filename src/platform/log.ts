/** Notes an error that the collector is not told of, or is told of in other words. */
export function logError(where: string, error: unknown): void {
  console.warn(where, error);
}

/** For a `catch` after work that may fail without harm. */
export const logged =
  (where: string) =>
  (error: unknown): void =>
    logError(where, error);
