// A revision is an id and, after a dot, marks for the paths that it changed: "9f2c41d07be3a856.1k3xz-qp07m".
// One without a dot, such as a record's first or any of version 1, may have changed anything.
import { str } from 'crc-32';
import stringify from 'fast-json-stable-stringify';
import type { StoredRecord } from '../kinds';
import type { Shape } from '../schema/shape';
import type { Id, Lineage } from '../types';
import { changedPaths } from './changes';

export const REVISION: RegExp = /^[\w-]{1,64}(\.[\w-]*)?$/;

/** How `theirs` stands to `ours`. */
export type LineageOrder = 'same' | 'newer' | 'older' | 'diverged';

export function compareLineages(theirs: Lineage, ours: Lineage): LineageOrder {
  if (theirs.length === ours.length && theirs.every((revision, at) => revision === ours[at])) return 'same';
  const known = new Set(ours);
  const shared = theirs.filter((revision) => known.has(revision)).length;
  if (shared === theirs.length) return shared === ours.length ? 'same' : 'older';
  return shared === ours.length ? 'newer' : 'diverged';
}

export const unite = (a: Lineage, b: Lineage): Lineage => [...new Set([...a, ...b])];

const checksumOfText = (text: string): number => str(text) >>> 0;

/** A revision id that every device works out alike from the same text. */
export const derivedRevision = (text: string): string =>
  [text, `${text.length}${text}`]
    .map((input) => checksumOfText(input).toString(16).padStart(8, '0'))
    .join('');

/** Short, and free of the collector's words, since a lineage outlives its record. Null stands for any path. */
export type Marks = readonly string[] | null;

const markOf = (path: string) => checksumOfText(path).toString(36);

function withOuterPaths(path: string): string[] {
  const steps = path.split('/');
  return steps.map((_, last) => steps.slice(0, last + 1).join('/'));
}

/** For all that differs between two values of a record. Removing it changes none of its fields. */
export function marksOf(shape: Shape, before: object | null, after: object | null): Marks {
  if (!before || !after) return after ? null : [];
  const paths = changedPaths(shape, before, after).filter((path) => path !== '/updatedAt');
  return paths.flatMap(withOuterPaths).map(markOf);
}

export const revisionOf = (id: string, ...marks: Marks[]): string =>
  marks.includes(null) ? id : `${id}.${[...new Set(marks.flat())].sort().join('-')}`;

/** For what the revisions of one lineage changed that the other does not hold. */
export function marksBeyond(lineage: Lineage, other: Lineage): Marks {
  const known = new Set(other);
  const marks = lineage.filter((revision) => !known.has(revision)).map((revision) => revision.split('.')[1]);
  return marks.includes(undefined) ? null : marks.flatMap((text) => text!.split('-').filter(Boolean));
}

/** Gives a test of whether anything at a path, or inside it, is marked. */
export const isMarked =
  (marks: Marks) =>
  (path: string): boolean =>
    marks?.includes(markOf(path)) ?? true;

/** A record without its timestamps, as text that is equal for equal content. */
export function contentOf(record: StoredRecord): string {
  return stringify({
    ...record,
    createdAt: null,
    updatedAt: null,
    deletedAt: Boolean(record.deletedAt),
  });
}

/** Equal for two journals that hold the same revisions. */
export function digestOf(lineages: ReadonlyMap<Id, Lineage>): number {
  let sum = 0;
  for (const [id, lineage] of lineages) for (const revision of lineage) sum += checksumOfText(id + revision);
  return sum % 2 ** 48;
}
