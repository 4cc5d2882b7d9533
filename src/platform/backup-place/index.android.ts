import { Directory, File, Paths } from 'expo-file-system';
import { folderAt } from '../files/folder';
import { onCode } from '../on-code';
import { BACKUPS_FOLDER, type BackupPlace } from './types';

const choice = () => new File(Paths.document, 'backup-folder.txt');

function backupsIn(picked: Directory): Directory {
  const existing = [picked, ...picked.list()].find(
    (entry): entry is Directory => entry instanceof Directory && entry.name === BACKUPS_FOLDER,
  );
  const backups = existing ?? picked.createDirectory(BACKUPS_FOLDER);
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
    const picked = await Directory.pickDirectoryAsync().catch(onCode('ERR_PICKER_CANCELLED', null));
    if (!picked) return false;
    backupsIn(picked);
    choice().write(picked.uri);
    return true;
  },
};
