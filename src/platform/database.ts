import { Directory, File, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import {
  DATABASE,
  RECOVERY_FOLDER,
  UPGRADE_COPY,
  type DatabaseFiles,
  type TabSharing,
} from './database-types';
import type { StoredFile } from './files/types';

const fileOf = (name: string) => new File(`file://${encodeURI(defaultDatabaseDirectory)}`, name);
const hasBytes = (file: File) => file.exists && file.size > 0;

export async function lockDatabase(_sharing: TabSharing): Promise<void> {}

export const inspectDatabase = async (): Promise<DatabaseFiles> => ({
  journal: hasBytes(fileOf(DATABASE)) ? 'present' : 'missing',
  hasUpgradeCopy: fileOf(UPGRADE_COPY).exists,
});

/** Frees the files of a database that SQLite found damaged. A browser reloads for it, and then sees `damaged`. */
export async function releaseDamagedDatabase(): Promise<void> {}

/** Moves the database to the recovery folder as `name`, with its rollback file. Moving needs no free space. */
export async function moveDatabaseAside(name: string): Promise<void> {
  const folder = new Directory(Paths.document, RECOVERY_FOLDER);
  // The rollback file first: left behind, it would be played into the next database.
  for (const ending of ['-journal', '']) {
    const file = fileOf(DATABASE + ending);
    if (hasBytes(file)) await file.move(new File(folder, name + ending));
  }
}

/** A database from the recovery folder, as other SQLite programs read it. */
export const asSqliteFile = (file: StoredFile): Pick<StoredFile, 'name' | 'source'> => file;
