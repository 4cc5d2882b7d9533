import { Directory, File, Paths } from 'expo-file-system';
import { folderAt } from '../files/folder';
import { pickDirectory } from '../files/pick-directory';
import { BACKUPS_FOLDER, type BackupPlace } from './types';

const choice = () => new File(Paths.document, 'backup-folder.txt');

function backupsIn(picked: Directory): Directory {
  if (picked.name === BACKUPS_FOLDER && picked.exists) return picked;
  const folders = picked.list().filter((entry) => entry instanceof Directory);
  // The phone's own storage ignores case: beside "Backups" it would name a new folder "backups (1)".
  const existing =
    folders.find(({ name }) => name === BACKUPS_FOLDER) ??
    folders.find(({ name }) => name.toLowerCase() === BACKUPS_FOLDER);
  if (existing) return existing;
  const backups = picked.createDirectory(BACKUPS_FOLDER);
  if (backups.name === BACKUPS_FOLDER) return backups;
  // Names come from addresses, and some providers' addresses are only numbers.
  backups.delete();
  throw new Error('This storage does not show the names of its files');
}

export const backupPlace: BackupPlace = {
  kind: 'folder',

  // Listing the folder tests the grant, which the collector or the system may have withdrawn.
  connect: async () => (choice().exists ? folderAt(backupsIn(new Directory(await choice().text()))) : null),

  async choose() {
    const picked = await pickDirectory();
    if (!picked) return false;
    backupsIn(picked);
    choice().write(picked.uri);
    return true;
  },
};
