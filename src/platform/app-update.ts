/** Calls `offer` when a new version is ready, with the way to start it. On a phone the store does this. */
export function watchForUpdate(_offer: (restart: () => void) => void): void {}
