import { openDatabaseAsync } from 'expo-sqlite';
import { inspectDatabase, releaseDamagedDatabase } from '@/platform/database';
import { DATABASE, RECOVERY_FOLDER, type DatabaseFiles } from '@/platform/database-types';
import { openOwnFolder } from '@/platform/files/folder';
import type { Folder } from '@/platform/files/types';
import { logError, logged } from '@/platform/log';
import { DATABASE_VERSION } from '@/storage/migrations';
import { Journal, type JournalParts } from '../journal';
import { JOURNAL_MARKER, noteDamage, readKeptPhotoIds, setDatabaseAside } from './damage';
import { checkIntegrity, DatabaseDamaged, isDamage, versionOf } from './integrity';
import { fallBackToCopy, withUpgradeCopy } from './upgrade-copy';

type Opening = Omit<JournalParts, 'sqlite' | 'check'>;

async function openChecked(
  opening: Opening,
  folder: Folder,
  { hasUpgradeCopy }: DatabaseFiles,
  mayBeEmpty: () => Promise<boolean>,
): Promise<Journal> {
  const [sqlite, names] = await Promise.all([openDatabaseAsync(DATABASE), folder.list()]);
  try {
    const keptPhotoIds = await readKeptPhotoIds(folder, names);
    if (hasUpgradeCopy) await fallBackToCopy(sqlite);
    const version = await versionOf(sqlite);
    if (version === 0 && !(await mayBeEmpty())) throw new DatabaseDamaged();

    // Before the first write, so that no purge acts on a damaged reading.
    function check(journal: Journal) {
      journal.photoKeeper.hold(keptPhotoIds);
      return checkIntegrity(sqlite);
    }
    const open = () => Journal.open({ ...opening, sqlite, check });
    const journal = await (version > 0 && version < DATABASE_VERSION
      ? withUpgradeCopy(sqlite, open)
      : open());
    await noteDamage(journal, names);
    if (!names.includes(JOURNAL_MARKER))
      folder.write(JOURNAL_MARKER, '').catch(logged('marking the journal'));
    return journal;
  } catch (error) {
    // Damage can show as any error, such as a row whose item is gone.
    try {
      if (!isDamage(error)) await checkIntegrity(sqlite);
    } finally {
      await sqlite.closeAsync().catch(logged('closing the database'));
    }
    throw error;
  }
}

/**
 * Opens the device's own journal. One that is damaged or gone is set aside, and a new one, never
 * the `early` one, remembers that.
 */
export async function openStoredJournal(opening: Opening): Promise<Journal> {
  const [files, folder] = await Promise.all([inspectDatabase(), openOwnFolder(RECOVERY_FOLDER)]);
  // Version 1 left no marker.
  const isFirstStart = async () =>
    !(await folder.list()).includes(JOURNAL_MARKER) && (await opening.photos.list()).length === 0;

  async function open(
    found: DatabaseFiles,
    mayBeEmpty: () => Promise<boolean>,
    early?: Journal,
  ): Promise<Journal> {
    try {
      return await openChecked({ ...opening, early }, folder, found, mayBeEmpty);
    } catch (error) {
      if (found.journal !== 'present' || !isDamage(error)) throw error;
      logError('reading the journal', error);
      await releaseDamagedDatabase();
      return setAsideAndOpen();
    }
  }

  async function setAsideAndOpen() {
    logError('setting the journal aside', new DatabaseDamaged());
    await setDatabaseAside(folder, opening.photos);
    return open(await inspectDatabase(), async () => true);
  }

  const isUsable = files.journal === 'present' || (files.journal === 'missing' && (await isFirstStart()));
  return isUsable ? open(files, isFirstStart, opening.early) : setAsideAndOpen();
}
