import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folders: string[] = [];

/** The space in its name checks that addresses are decoded where a plain path is needed. */
export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'doll journal '));
  folders.push(folder);
  return folder;
}

export const removeTemporaryFolders = () =>
  folders.forEach((folder) => rmSync(folder, { recursive: true, force: true }));
