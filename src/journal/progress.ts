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

const WORK_PER_FRAME_MS = 8;
let lastYield = 0;

/** For between the small steps of long work. Yielding at each would cost a phone a frame each. */
export async function yieldIfDue(): Promise<void> {
  if (Math.abs(Date.now() - lastYield) < WORK_PER_FRAME_MS) return;
  await yieldToUi();
  lastYield = Date.now();
}

/** Progress is drawn no more often. */
export const BETWEEN_DRAWS_MS = 100;
let lastDraw = 0;

/** Like `report`, for a tight loop: now and then it lets the screen draw and take a tap on Cancel. */
export async function checkpoint(control: TaskControl, fraction: number): Promise<void> {
  if (!control.onProgress || Math.abs(Date.now() - lastDraw) < BETWEEN_DRAWS_MS) return;
  report(control, fraction);
  await yieldToUi();
  lastDraw = Date.now();
}
