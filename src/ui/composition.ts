/** Leaves Escape to the input method while Chinese or Japanese is being composed. A phone does so by itself. */
export function useComposingEscape(): void {}
