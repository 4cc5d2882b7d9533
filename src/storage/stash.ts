import type { Id, Instant } from '@/domain/types';
import { VERSION } from '@/domain/upgrades';
import type { Database } from './connection';

/** Something put aside for a while, such as a draft or an undo. Its photos are kept until it expires. */
export interface Stashed {
  value: unknown;
  photoIds: Id[];
  expiresAt: Instant;
}

/** By key. Null removes. */
export type Stash = Record<string, Stashed | null>;

/** Keeps photos until it is replaced or removed. */
export const keepingPhotos = (photoIds: Id[]): Stashed => ({
  value: null,
  photoIds,
  expiresAt: '9999-12-31T00:00:00.000Z',
});

/** The records inside `value` are as `version` wrote them. */
export async function readStashed<Value>(
  database: Database,
  key: string,
): Promise<{ value: Value; version: number } | null> {
  const row = await database
    .selectFrom('stash')
    .select(['value', 'version'])
    .where('key', '=', key)
    .executeTakeFirst();
  return row ? { value: JSON.parse(row.value), version: row.version } : null;
}

export async function writeStash(database: Database, stash: Stash): Promise<void> {
  for (const [key, stashed] of Object.entries(stash)) {
    if (stashed) {
      const [value, photoIds] = [JSON.stringify(stashed.value), JSON.stringify(stashed.photoIds)];
      await database
        .replaceInto('stash')
        .values({ ...stashed, key, value, photoIds, version: VERSION })
        .execute();
    } else {
      await database.deleteFrom('stash').where('key', '=', key).execute();
    }
  }
}

export async function dropExpiredStash(database: Database, now: Instant): Promise<void> {
  await database.deleteFrom('stash').where('expiresAt', '<', now).execute();
}

export async function readStashedPhotoIds(database: Database): Promise<Id[]> {
  const rows = await database.selectFrom('stash').select('photoIds').execute();
  return rows.flatMap((row) => JSON.parse(row.photoIds) as Id[]);
}
