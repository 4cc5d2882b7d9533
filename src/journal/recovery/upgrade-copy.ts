// SQLite makes the copy in one transaction, so one that was cut short is an empty database.
import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import { UPGRADE_COPY } from '@/platform/database-types';
import { logError } from '@/platform/log';
import { checkIntegrity, isDamage, versionOf } from './integrity';

export class UpgradeFailed extends Error {
  override name = 'UpgradeFailed';
}

async function withCopy<Result>(work: (copy: SQLiteDatabase) => Promise<Result>): Promise<Result> {
  const copy = await openDatabaseAsync(UPGRADE_COPY);
  return work(copy).finally(() => copy.closeAsync());
}

/** 0 for a database that is empty or damaged. */
async function soundVersionOf(sqlite: SQLiteDatabase): Promise<number> {
  try {
    await checkIntegrity(sqlite);
    return await versionOf(sqlite);
  } catch (error) {
    if (!isDamage(error)) throw error;
    logError('checking an upgrade', error);
    return 0;
  }
}

/** Nothing is edited while there is a copy, so putting it back never loses anything. */
export async function fallBackToCopy(sqlite: SQLiteDatabase): Promise<void> {
  await withCopy(async (copy) => {
    const version = await soundVersionOf(copy);
    // An upgrade that rolled back needs no writing, for which there may be no room.
    if (version > 0 && version !== (await soundVersionOf(sqlite)))
      await backupDatabaseAsync({ sourceDatabase: copy, destDatabase: sqlite });
  });
  await deleteDatabaseAsync(UPGRADE_COPY);
}

/** Keeps a copy until `upgrade` has succeeded and left a sound database. */
export async function withUpgradeCopy<Result>(
  sqlite: SQLiteDatabase,
  upgrade: () => Promise<Result>,
): Promise<Result> {
  await checkIntegrity(sqlite);
  let result: Result;
  try {
    await withCopy((copy) => backupDatabaseAsync({ sourceDatabase: sqlite, destDatabase: copy }));
    result = await upgrade();
    await checkIntegrity(sqlite);
  } catch (error) {
    logError('upgrading the journal', error);
    await fallBackToCopy(sqlite);
    throw new UpgradeFailed('', { cause: error });
  }
  await deleteDatabaseAsync(UPGRADE_COPY);
  return result;
}
