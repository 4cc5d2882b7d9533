/** Runs in the page, and marks the stored journal as that of a later app. */
export async function raiseSchemaVersion(): Promise<void> {
  // Each file of SQLite's pool starts with a sector that names it. The database's own header follows.
  const SECTOR = 4096;
  const USER_VERSION = 60;
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for (const name of await Array.fromAsync(pool.keys())) {
    const file = await pool.getFileHandle(name);
    if (!(await (await file.getFile()).slice(0, SECTOR).text()).includes('journal.db\0')) continue;
    const writer = await file.createWritable({ keepExistingData: true });
    await writer.write({ type: 'write', position: SECTOR + USER_VERSION, data: Uint8Array.of(0, 0, 1, 0) });
    await writer.close();
  }
}
