import type { Id, Instant } from '@/domain/types';
import type { Database } from './connection';

/** Something put aside for a while, such as a draft or an undo. Its photos are kept until it expires. */
export interface Keepsake<Value = unknown> {
  value: Value;
  photoIds: Id[];
  expiresAt: Instant;
}

export async function readKeepsake<Value>(database: Database, key: string): Promise<Value | null> {
  const row = await database
    .selectFrom('keepsakes')
    .select('value')
    .where('key', '=', key)
    .executeTakeFirst();
  return row ? (JSON.parse(row.value) as Value) : null;
}

export async function writeKeepsakes(
  database: Database,
  keepsakes: Record<string, Keepsake | null>,
): Promise<void> {
  for (const [key, keepsake] of Object.entries(keepsakes)) {
    if (keepsake) {
      const { value, photoIds, expiresAt } = keepsake;
      const row = { key, value: JSON.stringify(value), photoIds: JSON.stringify(photoIds), expiresAt };
      await database.replaceInto('keepsakes').values(row).execute();
    } else {
      await database.deleteFrom('keepsakes').where('key', '=', key).execute();
    }
  }
}

export async function dropExpiredKeepsakes(database: Database, now: Instant): Promise<void> {
  await database.deleteFrom('keepsakes').where('expiresAt', '<', now).execute();
}

export async function readKeepsakePhotoIds(database: Database): Promise<Id[]> {
  const rows = await database.selectFrom('keepsakes').select('photoIds').execute();
  return rows.flatMap((row) => JSON.parse(row.photoIds) as Id[]);
}
