import { Directory, File, Paths } from 'expo-file-system';
import { newId } from '../new-id';

/**
 * Gives out places in the cache for copies of files. Each has a name of its own, since an earlier copy may
 * still be read or written. Only the latest `most` are kept, and none from the last start.
 */
export function cachedCopies(folderName: string, most: number): () => File {
  const kept: File[] = [];
  return () => {
    const folder = new Directory(Paths.cache, folderName);
    if (kept.length === 0 && folder.exists) folder.delete();
    folder.create({ idempotent: true });
    const oldest = kept.length === most ? kept.shift() : undefined;
    if (oldest?.exists) oldest.delete();
    const copy = new File(folder, newId());
    kept.push(copy);
    return copy;
  };
}
