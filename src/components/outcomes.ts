import { t } from '@lingui/core/macro';
import { ValidationError } from 'yup';
import { Refusal } from '@/domain/refusal';
import type { Undo } from '@/journal/undo';
import { logError } from '@/platform/log';
import { failureWithdrawal, showToast, type Toast } from '@/ui/toast';

export const isStorageFull = (error: unknown): boolean =>
  /disk is full|disk I\/O|quota|ENOSPC|no space|enough space|out of space/i.test(String(error));

export function describeFailure(error: unknown): string {
  if (error instanceof Refusal || error instanceof ValidationError) return error.message;
  const cause = String(error);
  if (isStorageFull(error)) {
    return t`Nothing was saved: this device seems to be out of storage. Free some space and try again.`;
  }
  return t`That did not work, and nothing was changed. (${cause})`;
}

/** Waits for work that the collector asked for, and tells them if it fails. Answers whether it succeeded. */
export async function attempt(work: Promise<unknown>): Promise<boolean> {
  const withdrawEarlierFailure = failureWithdrawal();
  try {
    await work;
    withdrawEarlierFailure?.();
    return true;
  } catch (error) {
    logError('an action', error);
    showToast({ message: describeFailure(error), failure: true });
    return false;
  }
}

export function announceUndo(message: string, undo: Undo, sequel?: Toast['sequel']): void {
  showToast({ message, sequel, action: { label: t`Undo`, onPress: () => void attempt(undo()) } });
}

/** Like `attempt`, for a write: once it is on disk, says so and offers Undo. */
export function offerUndo(message: string, write: Promise<Undo>, sequel?: Toast['sequel']): Promise<boolean> {
  return attempt(write.then((undo) => announceUndo(message, undo, sequel)));
}
