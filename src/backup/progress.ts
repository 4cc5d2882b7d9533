/** Lets long work be watched and cancelled. */
export interface Watch {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export class Cancelled extends Error {}

export function report({ onProgress, signal }: Watch, fraction: number): void {
  if (signal?.aborted) throw new Cancelled();
  onProgress?.(fraction);
}

export function batchesOf<Value>(values: readonly Value[], size: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / size) }, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );
}
