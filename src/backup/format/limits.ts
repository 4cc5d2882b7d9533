import { t } from '@lingui/core/macro';
import { Refusal } from '@/domain/refusal';

const MAX_ENTRIES = 200_000;
const MAX_DATA_MEGABYTES = 256;

// Checked when writing too, so that the app never makes a backup that it would refuse.

export function checkEntryCount(count: number): void {
  if (count > MAX_ENTRIES) throw new Refusal(t`A backup can hold at most 200,000 files.`);
}

export function checkDataSize(bytes: number): void {
  if (bytes > MAX_DATA_MEGABYTES * 1024 * 1024)
    throw new Refusal(t`A backup’s records can take at most ${MAX_DATA_MEGABYTES} MB.`);
}
