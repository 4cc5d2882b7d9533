import { Directory, File, Paths } from 'expo-file-system';
import { directoryIn, folderAt } from '../files/folder';
import { pickDirectory } from '../files/pick-directory';
import { BACKUPS_FOLDER, type BackupPlace } from './types';

const choice = () => new File(Paths.document, 'backup-folder.txt');

const ON_THE_PHONE =
  /externalstorage\.documents\/tree\/(primary|home)(%3A|:)|providers\.downloads\.documents/;

const backupsIn = (picked: Directory) =>
  picked.name === BACKUPS_FOLDER && picked.exists ? picked : directoryIn(picked, BACKUPS_FOLDER);

export const backupPlace: BackupPlace = {
  kind: 'folder',

  // Listing the folder tests the grant, which the collector or the system may have withdrawn.
  async connect() {
    if (!choice().exists) return null;
    const uri = await choice().text();
    return { ...folderAt(backupsIn(new Directory(uri))), isOnDevice: ON_THE_PHONE.test(uri) };
  },

  async choose() {
    const picked = await pickDirectory();
    if (!picked) return false;
    backupsIn(picked);
    choice().write(picked.uri);
    return true;
  },
};
