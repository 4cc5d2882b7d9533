import { yieldToUi } from '@/platform/yield-to-ui';

/** What long work is handed: where to report its progress, and the signal that cancels it. */
export interface TaskControl {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export class Cancelled extends Error {}

export function report({ onProgress, signal }: TaskControl, fraction: number): void {
  if (signal?.aborted) throw new Cancelled();
  onProgress?.(fraction);
}

const BETWEEN_DRAWS_MS = 100;
let lastDraw = 0;

/** Like `report`, for a tight loop: now and then it lets the screen draw and take a tap on Cancel. */
export async function checkpoint(control: TaskControl, fraction: number): Promise<void> {
  if (!control.onProgress || Math.abs(Date.now() - lastDraw) < BETWEEN_DRAWS_MS) return;
  report(control, fraction);
  await yieldToUi();
  lastDraw = Date.now();
}
