import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { onCode } from '../on-code';
import { storedFile } from './folder';
import type { NewFile, StoredFile } from './types';

// The second tap of two is refused, while the first goes on.
const DOUBLE_TAP = { picking: 'ERR_PICKING_IN_PROGRESS', sharing: 'ERR_SHARING_IN_PROGRESS' };

/** Null if the collector cancels. Any file can be picked: what it is shows when it is read. */
export async function pickFile(): Promise<StoredFile | null> {
  // On Android the picker would copy on the main thread, and a large backup would freeze the app.
  const isCopied = Platform.OS === 'ios';
  const result = await getDocumentAsync({ copyToCacheDirectory: isCopied }).catch(
    onCode(DOUBLE_TAP.picking, null),
  );
  const [picked] = result?.assets ?? [];
  if (!picked) return null;
  // All picked files share one name here, so that old ones do not pile up.
  const copy = new File(Paths.cache, 'picked-file');
  await new File(picked.uri)[isCopied ? 'move' : 'copy'](copy, { overwrite: true });
  return storedFile(copy, picked.name);
}

/** Gives a file to the collector: the share sheet on a phone, a download in a browser. */
export function handOver({ source }: Pick<StoredFile, 'name' | 'source'>, type: string): Promise<void> {
  return shareAsync(source as string, { mimeType: type }).catch(onCode(DOUBLE_TAP.sharing, undefined));
}

/** Only on a phone, where sharing takes a file's address. */
export function cachedFile(name: string, content: NewFile['content']): { name: string; source: string } {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return { name, source: file.uri };
}

export const saveFile = async ({ name, type, content }: NewFile): Promise<void> =>
  handOver(cachedFile(name, content), type);
