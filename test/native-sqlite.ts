// Stands in for the native module of expo-sqlite, whose own JavaScript still runs. Underneath is real SQLite.
import { readFileSync } from 'node:fs';
import initSqlJs, { type Database, type SqlValue, type Statement } from 'sql.js';

const wasmBinary = readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')) as unknown as ArrayBuffer;
let engine: ReturnType<typeof initSqlJs> | undefined;

/** What each closed database left behind, by its path. */
export const storedDatabases = new Map<string, Uint8Array>();

class NativeStatement {
  statement!: Statement;
  private rows: SqlValue[][] = [];

  async runAsync(_database: NativeDatabase, parameters: Record<number, SqlValue>) {
    this.statement.bind(Object.values(parameters));
    while (this.statement.step()) this.rows.push(this.statement.get());
    return { changes: 0, lastInsertRowId: 0, firstRowValues: this.rows.shift() ?? [] };
  }

  getAllAsync = async () => this.rows.splice(0);
  getColumnNamesAsync = async () => this.statement.getColumnNames();
  finalizeAsync = async () => void this.statement.free();
}

class NativeDatabase {
  private database!: Database;

  constructor(private readonly path: string) {}

  async initAsync() {
    const { Database } = await (engine ??= initSqlJs({ wasmBinary }));
    this.database = new Database(storedDatabases.get(this.path));
  }

  execAsync = async (sql: string) => void this.database.run(sql);

  async prepareAsync(statement: NativeStatement, sql: string) {
    statement.statement = this.database.prepare(sql);
  }

  async closeAsync() {
    // As in SQLite itself, closing undoes a transaction that is still open.
    this.database.run('savepoint closing; rollback');
    if (this.path !== ':memory:') storedDatabases.set(this.path, this.database.export());
    this.database.close();
  }
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsAsync: async () => {},
};
