import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import {
  type CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';
import pLimit from 'p-limit';
import { logged } from '@/platform/log';

interface Value {
  key: string;
  /** JSON. */
  value: string;
}

/** The tables that are queried by column name. The records' own go through `rows.ts`. */
interface Tables {
  settings: Value;
  deviceState: Value;
  stash: Value & { photoIds: string; expiresAt: string; version: number };
}

export type Database = Kysely<Tables>;

/** The part of expo-sqlite that the journal uses. */
export type Sqlite = Pick<SQLiteDatabase, 'execAsync' | 'prepareAsync' | 'closeAsync'>;

// A browser pays for each page that it reads or writes, and for each file that it opens. So pages are
// large and stay in memory, and the one connection keeps its lock, and with it its rollback file.
const PRAGMAS = [
  'foreign_keys = on',
  'page_size = 32768',
  'cache_size = -32768',
  'temp_store = memory',
  'locking_mode = exclusive',
  'journal_size_limit = 1048576',
];

export async function withStatement<Result>(
  sqlite: Sqlite,
  sql: string,
  run: (statement: SQLiteStatement) => Promise<Result>,
): Promise<Result> {
  const statement = await sqlite.prepareAsync(sql);
  // After a failure this fails too, and in a browser its message would hide the cause.
  return run(statement).finally(() => statement.finalizeAsync().catch(logged('ending a query')));
}

const WRITE = /^\s*(insert|replace|delete) /;

/** Callers queue for the one connection, so that no query slips into another's transaction. */
function queuedDriver(sqlite: Sqlite): Driver {
  // In a transaction the caller makes its next rows while SQLite writes the last. A write that fails is
  // thrown by the next query, or by the commit.
  let unfinished: Promise<unknown> | undefined;
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      await unfinished;
      return new Promise<QueryResult<Row>>((answer, fail) => {
        const query = withStatement(sqlite, sql, async (statement) => {
          const result = statement.executeAsync<Row>(parameters as SQLiteBindValue[]);
          if (unfinished && WRITE.test(sql)) answer({ rows: [] });
          return { rows: await (await result).getAllAsync() };
        });
        query.then(answer, fail);
        unfinished &&= query;
      });
    },
    streamQuery: () => {
      throw new Error('The journal does not stream queries');
    },
  };
  const queue = pLimit(1);
  let endTurn = () => {};
  return {
    init: () => sqlite.execAsync(PRAGMAS.map((pragma) => `pragma ${pragma};`).join('')),
    acquireConnection: () =>
      new Promise((acquired) => {
        void queue(() => new Promise<void>((done) => ((endTurn = done), acquired(connection))));
      }),
    releaseConnection: async () => endTurn(),
    async beginTransaction() {
      await sqlite.execAsync('begin immediate');
      unfinished = Promise.resolve();
    },
    async commitTransaction() {
      await unfinished;
      unfinished = undefined;
      await sqlite.execAsync('commit');
    },
    async rollbackTransaction() {
      await Promise.allSettled([unfinished]);
      unfinished = undefined;
      // On a full disk SQLite has rolled back by itself, and the first error is the one to report.
      await sqlite.execAsync('rollback').catch(logged('rolling back'));
    },
    destroy: () => sqlite.closeAsync(),
  };
}

export const connect = (sqlite: Sqlite): Database =>
  new Kysely({
    dialect: {
      createDriver: () => queuedDriver(sqlite),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (database) => new SqliteIntrospector(database),
    },
  });
