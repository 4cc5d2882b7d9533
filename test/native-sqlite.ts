// Stands in for the native module of expo-sqlite, whose own JavaScript still runs. Underneath is real SQLite.
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import initSqlJs, { type Database, type SqlValue, type Statement } from 'sql.js';
import { Paths } from './doubles/expo-file-system';

const wasmBinary = readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')) as unknown as ArrayBuffer;
let engine: ReturnType<typeof initSqlJs> | undefined;

/** A database reaches its file here when it is closed. */
export const databaseFolder = join(Paths.document.path, 'SQLite');

export function storeDatabase(name: string, bytes: Uint8Array) {
  mkdirSync(databaseFolder, { recursive: true });
  writeFileSync(resolve(databaseFolder, name), bytes);
}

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
  database!: Database;

  constructor(readonly path: string) {}

  async initAsync() {
    const { Database } = await (engine ??= initSqlJs({ wasmBinary }));
    this.database = new Database(existsSync(this.path) ? new Uint8Array(readFileSync(this.path)) : null);
  }

  execAsync = async (sql: string) => void this.database.run(sql);

  async prepareAsync(statement: NativeStatement, sql: string) {
    statement.statement = this.database.prepare(sql);
  }

  async closeAsync() {
    try {
      // Exporting closes the file first, which undoes a transaction that is still open.
      if (this.path !== ':memory:') storeDatabase(this.path, this.database.export());
      this.database.close();
    } catch (error) {
      // sql.js cannot export a damaged database. SQLite itself closes one, and leaves its file as it is.
      if (!/malformed|not an error|not a database/.test(String(error))) throw error;
    }
  }
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: databaseFolder,
  deleteDatabaseAsync: async (path: string) => rmSync(path),
  async backupDatabaseAsync(destination: NativeDatabase, _name: string, source: NativeDatabase) {
    // As in SQLite itself, a destination that is no database is refused.
    destination.database.run('pragma user_version');
    destination.database.close();
    storeDatabase(destination.path, source.database.export());
    await destination.initAsync();
  },
  ensureDatabasePathExistsAsync: async () => {},
};
