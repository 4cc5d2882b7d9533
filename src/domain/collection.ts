// Records of any kind, for the code that treats all kinds alike.
import { KINDS, type KindName, type RecordKind, type Records, type StoredRecord } from './kinds';
import { memoize, memoizeByKey } from './memoize';
import { addPhotoIds } from './schema/shape';
import { tablesOf, type Table } from './schema/tables';
import type { Id } from './types';

export const KIND_NAMES = Object.keys(KINDS) as KindName[];

export const kindNamed = (name: KindName): RecordKind => KINDS[name];

export const ALL_TABLES: Table[] = KIND_NAMES.map(kindNamed).flatMap(tablesOf);

/** Every record of a journal or a backup, by kind. */
export type Collection = { readonly [Name in KindName]: readonly Records[Name][] };

export interface KindedRecord {
  kind: KindName;
  record: StoredRecord;
}

export const mapKinds = <Value>(map: (name: KindName) => Value): Record<KindName, Value> =>
  Object.fromEntries(KIND_NAMES.map((name) => [name, map(name)])) as Record<KindName, Value>;

export const collectionOf = (list: (name: KindName) => readonly StoredRecord[]): Collection =>
  mapKinds(list) as Collection;

export const recordsIn = (collection: Collection): KindedRecord[] =>
  KIND_NAMES.flatMap((kind) => collection[kind].map((record) => ({ kind, record })));

export const holdsNothing = (collection: Collection): boolean =>
  KIND_NAMES.every((kind) => collection[kind].length === 0);

export const titleOf = ({ kind, record }: KindedRecord): string => kindNamed(kind).titleOf(record);

/** Each once. */
export const photoIdsIn = (records: readonly KindedRecord[]): Id[] => [
  ...records.reduce((ids, { kind, record }) => addPhotoIds(ids, KINDS[kind], record), new Set<Id>()),
];

const photoIdsOfKind = memoizeByKey((kind: KindName) =>
  memoize((records: readonly StoredRecord[]) => photoIdsIn(records.map((record) => ({ kind, record })))),
);

/** Each once. Only the lists that have changed are walked again. */
export const allPhotoIds = (collection: Collection): Id[] => [
  ...new Set(KIND_NAMES.flatMap((kind) => photoIdsOfKind(kind)(collection[kind]))),
];

export const isAlive = (record: StoredRecord | null): record is StoredRecord =>
  record !== null && !record.deletedAt;

/** A field that holds the ids of other records. */
export interface Link {
  key: string;
  target: KindName;
}

export const linksOf: (name: KindName) => Link[] = memoizeByKey((name: KindName) =>
  Object.entries(KINDS[name].fields).flatMap(([key, { linksTo }]) =>
    linksTo ? { key, target: linksTo } : [],
  ),
);

export const linkedIds = (record: object, { key }: Link): Id[] => record[key as keyof typeof record];
