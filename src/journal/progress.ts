import { yieldToUi } from '@/platform/yield-to-ui';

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

const BETWEEN_DRAWS_MS = 100;
let lastDraw = 0;

/** Like `report`, for a tight loop: now and then it lets the screen draw and take a tap on Cancel. */
export async function checkpoint(watch: Watch, fraction: number): Promise<void> {
  if (!watch.onProgress || Math.abs(Date.now() - lastDraw) < BETWEEN_DRAWS_MS) return;
  report(watch, fraction);
  await yieldToUi();
  lastDraw = Date.now();
}
