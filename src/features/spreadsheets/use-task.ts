import { useEffect, useRef, useState } from 'react';
import { Cancelled, type TaskControl } from '@/journal/progress';

export interface Task {
  /** Null while nothing runs. */
  progress: number | null;
  /** Gives nothing if the work was cancelled. */
  run<Result>(work: (control: Required<TaskControl>) => Promise<Result>): Promise<Result | undefined>;
  cancel(): void;
}

/** Long work of one screen. Leaving the screen cancels it. */
export function useTask(): Task {
  const [progress, setProgress] = useState<number | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);
  return {
    progress,
    cancel: () => running.current?.abort(),
    async run(work) {
      const { signal } = (running.current = new AbortController());
      let isOver = false;
      setProgress(0);
      try {
        return await work({
          signal,
          onProgress: (part) => isOver || setProgress(Math.floor(part * 50) / 50),
        });
      } catch (error) {
        if (error instanceof Cancelled) return undefined;
        throw error;
      } finally {
        isOver = true;
        setProgress(null);
      }
    },
  };
}
