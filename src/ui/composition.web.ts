import { useEffect } from 'react';
import type * as Composition from './composition';

// Safari ends the composition before it reports the key, and marks the key with this code.
const TAKEN_BY_INPUT_METHOD = 229;

// A modal closes when Escape comes up, and by then the composition is over.
export const useComposingEscape: typeof Composition.useComposingEscape = () => {
  useEffect(() => {
    let wasComposing = false;
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    const down = (key: KeyboardEvent) =>
      (wasComposing = key.isComposing || key.keyCode === TAKEN_BY_INPUT_METHOD);
    const up = (key: KeyboardEvent) => wasComposing && key.key === 'Escape' && key.stopPropagation();
    addEventListener('keydown', down, options);
    addEventListener('keyup', up, options);
    return () => listening.abort();
  }, []);
};
