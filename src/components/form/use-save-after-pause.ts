import { useEffect, useRef, useState } from 'react';

const PAUSE_MS = 400;

interface PausedSave {
  /** Saves once no further change has come for a moment. */
  soon(): void;
  cancel(): void;
}

/** A save that still waits for its pause is made at once when the component goes. */
export function useSaveAfterPause(save: () => unknown): PausedSave {
  const latest = useRef(save);
  useEffect(() => void (latest.current = save));
  const [paused] = useState(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function cancel() {
      clearTimeout(timer);
      timer = undefined;
    }
    function flush() {
      if (timer === undefined) return;
      cancel();
      latest.current();
    }
    function soon() {
      cancel();
      timer = setTimeout(flush, PAUSE_MS);
    }
    return { soon, cancel, flush };
  });
  useEffect(() => paused.flush, [paused]);
  return paused;
}
