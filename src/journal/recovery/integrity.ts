import type { SQLiteDatabase } from 'expo-sqlite';
import { withStatement } from '@/storage/connection';

/** The database is at fault, not the device or the app, so trying again cannot help. */
export class DatabaseDamaged extends Error {
  override name = 'DatabaseDamaged';
}

/** A `SyntaxError` is stored JSON that no longer parses. */
export const isDamage = (error: unknown): boolean =>
  error instanceof DatabaseDamaged ||
  error instanceof SyntaxError ||
  /malformed|not a database|unsupported file format/.test(String(error));

const readPragma = <Value>(sqlite: SQLiteDatabase, pragma: string): Promise<Value> =>
  withStatement(sqlite, `pragma ${pragma}`, async (statement) => {
    const [row] = await (await statement.executeForRawResultAsync()).getAllAsync();
    return row![0] as Value;
  });

/** 0 for an empty database. */
export const versionOf = (sqlite: SQLiteDatabase): Promise<number> => readPragma(sqlite, 'user_version');

/** Reads every page. A bad one can make a table look shorter, without any error. */
export async function checkIntegrity(sqlite: SQLiteDatabase): Promise<void> {
  if ((await readPragma(sqlite, 'quick_check(1)')) !== 'ok') throw new DatabaseDamaged();
}
