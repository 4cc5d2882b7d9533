// expo-sqlite keeps its files in a pool under random names. Each starts with a sector that says which file it
// is, and at its start the pool empties any file whose sector is wrong. So the pool is looked at first.
import type * as Database from './database';
import { DATABASE, RECOVERY_FOLDER, UPGRADE_COPY } from './database-types';
import { openOwnFolder, storedBlob } from './files/folder.web';
import { logged } from './log';

const POOL = 'expo-sqlite';
const POOL_SIZE = 6;
const SECTOR = 4096;
/** The path, then the flags that it was opened with, then the checksum of both. */
const HEADER = Uint8Array.from([
  ...new TextEncoder().encode(`/${DATABASE}`.padEnd(512, '\0')),
  ...[0, 0, 1, 6],
  ...[198, 84, 126, 17, 248, 109, 115, 154],
]);
const SQLITE_SIGNATURE = 'SQLite format 3\0';
const FOUND_DAMAGED = 'database found damaged';
// After a reload the page before this one can hold the lock a moment longer.
const PATIENCE_MS = 400;

type MovableHandle = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};

export const lockDatabase: typeof Database.lockDatabase = async ({ onHeldElsewhere, finishWriting }) => {
  const tabs = new BroadcastChannel(DATABASE);
  // Only leaving the page frees the database's files. Each other tab then queues behind the one that asked.
  tabs.onmessage = () =>
    finishWriting()
      .catch(logged('handing over to a tab'))
      .then(() => location.reload());
  const waiting = setTimeout(async () => {
    // A busy page may run this before it hears that the lock is its own.
    const { pending = [] } = await navigator.locks.query();
    if (pending.some(({ name }) => name === DATABASE)) onHeldElsewhere(() => tabs.postMessage('take over'));
  }, PATIENCE_MS);
  await new Promise<void>(
    (granted) => void navigator.locks.request(DATABASE, () => new Promise(() => granted())),
  ).finally(() => clearTimeout(waiting));
};

const directoryOf = async (name: string) =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });

async function describe(handle: MovableHandle) {
  const file = await handle.getFile();
  const start = new Uint8Array(await file.slice(0, SECTOR + SQLITE_SIGNATURE.length).arrayBuffer());
  const textAt = (from: number, to?: number) => new TextDecoder().decode(start.subarray(from, to));
  const isNamed = (name: string) => textAt(0, name.length + 2) === `/${name}\0`;
  const [isRollback, isCopy] = [isNamed(`${DATABASE}-journal`), isNamed(UPGRADE_COPY)];
  const isSqlite = textAt(SECTOR) === SQLITE_SIGNATURE;
  const hasBytes = file.size > SECTOR;
  const isJournal = hasBytes && !isCopy && (isNamed(DATABASE) || isSqlite);
  const isHeaderIntact = HEADER.every((byte, index) => byte === start[index]);
  return { handle, hasBytes, isJournal, isRollback, isCopy, isSqlite, isHeaderIntact };
}

/** expo-sqlite fills its pool only when it is empty, so one that was cut short would stay too small for good. */
async function readFilledPool() {
  const pool = await directoryOf(POOL);
  const handles = (await Array.fromAsync(pool.values())) as MovableHandle[];
  for (let count = handles.length; count > 0 && count < POOL_SIZE; count++)
    await pool.getFileHandle(crypto.randomUUID(), { create: true });
  return Promise.all(handles.map(describe));
}

export const inspectDatabase: typeof Database.inspectDatabase = async () => {
  const files = await readFilledPool();
  const journals = files.filter(({ isJournal }) => isJournal);
  const isIntact = journals.some(({ isHeaderIntact }) => isHeaderIntact) && !sessionStorage[FOUND_DAMAGED];
  return {
    journal: journals.length === 0 ? 'missing' : isIntact ? 'present' : 'damaged',
    hasUpgradeCopy: files.some(({ isCopy }) => isCopy),
  };
};

export const releaseDamagedDatabase: typeof Database.releaseDamagedDatabase = () => {
  sessionStorage.setItem(FOUND_DAMAGED, 'yes');
  return new Promise(() => location.reload());
};

export const moveDatabaseAside: typeof Database.moveDatabaseAside = async (name) => {
  const folder = await directoryOf(RECOVERY_FOLDER);
  const files = (await readFilledPool()).filter(({ hasBytes, isCopy }) => hasBytes && !isCopy);
  const journal = files.find(({ isJournal }) => isJournal) ?? files.find(({ isRollback }) => !isRollback);
  // Where only the pool's sector is wrong, the journal itself may be whole. It goes back with its rollback file.
  const isRepairable = journal?.isSqlite && !journal.isHeaderIntact;
  for (const [index, file] of files.entries())
    if (file !== journal && !(isRepairable && file.isRollback))
      await file.handle.move(folder, `${name}-${index}`);
  await journal?.handle.move(folder, name);
  sessionStorage.removeItem(FOUND_DAMAGED);
  if (!isRepairable) return;
  const content = (await (await folder.getFileHandle(name)).getFile()).slice(SECTOR);
  const repaired = new File([HEADER, new Uint8Array(SECTOR - HEADER.length), content], crypto.randomUUID());
  await (await openOwnFolder(POOL)).put(storedBlob(repaired));
};

export const asSqliteFile: typeof Database.asSqliteFile = ({ name, source }) => ({
  name,
  source: source.slice(SECTOR),
});
