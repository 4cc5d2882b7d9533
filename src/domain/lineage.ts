import { str } from 'crc-32';
import stringify from 'fast-json-stable-stringify';
import type { StoredRecord } from './kinds';
import type { Lineage } from './types';

/** How `theirs` stands to `ours`. */
export type LineageOrder = 'same' | 'newer' | 'older' | 'diverged';

export function compareLineages(theirs: Lineage, ours: Lineage): LineageOrder {
  const known = new Set(ours);
  const shared = theirs.filter((revision) => known.has(revision)).length;
  if (shared === theirs.length) return shared === ours.length ? 'same' : 'older';
  return shared === ours.length ? 'newer' : 'diverged';
}

export const unite = (a: Lineage, b: Lineage): Lineage => [...new Set([...a, ...b])];

/** A revision id that every device works out alike from the same text. */
export const derivedRevision = (text: string): string =>
  [text, `${text.length}${text}`].map((input) => (str(input) >>> 0).toString(16).padStart(8, '0')).join('');

/** A record without its timestamps, as text that is equal for equal content. */
export function contentOf(record: StoredRecord): string {
  return stringify({
    ...record,
    createdAt: null,
    updatedAt: null,
    deletedAt: Boolean(record.deletedAt),
  });
}
