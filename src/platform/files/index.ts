import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { logError } from '../log';
import { onCode } from '../on-code';
import { cachedCopies } from './copies';
import { storedFile } from './folder';
import type { NewFile, StoredFile } from './types';

// The second tap of two is refused, while the first goes on.
const DOUBLE_TAP = { picking: 'ERR_PICKING_IN_PROGRESS', sharing: 'ERR_SHARING_IN_PROGRESS' };

const newCopy = cachedCopies('picked', 2);

async function copyFromProvider({ uri, size }: DocumentPickerAsset, copy: File) {
  await new File(uri).copy(copy);
  // That copies nothing from a provider that streams, such as a cloud drive. The older call reads to the end.
  if (copy.size < (size || 1)) await copyAsync({ from: uri, to: copy.uri });
  if (size && copy.size < size) throw new Error(`Only ${copy.size} of ${size} bytes could be read`);
}

/** Null if the collector cancels. Any file can be picked: what it is shows when it is read. */
export async function pickFile(): Promise<StoredFile | null> {
  // On Android the picker would copy on the main thread, and a large backup would freeze the app.
  const isCopied = Platform.OS === 'ios';
  const result = await getDocumentAsync({ copyToCacheDirectory: isCopied }).catch(
    onCode(DOUBLE_TAP.picking, null),
  );
  const [picked] = result?.assets ?? [];
  if (!picked) return null;
  const copy = newCopy();
  await (isCopied ? new File(picked.uri).move(copy) : copyFromProvider(picked, copy));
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

const GRANT_READING = 1;

/** For a file that another app is to take in. Android's calendars open files, but are not in its share sheet. */
export async function openFile({ name, type, content }: NewFile): Promise<void> {
  const file = cachedFile(name, content);
  if (Platform.OS !== 'android') return handOver(file, type);
  const data = new File(file.source).contentUri;
  await startActivityAsync('android.intent.action.VIEW', { data, type, flags: GRANT_READING }).catch(
    (error) => {
      logError('opening a file in another app', error);
      return handOver(file, type);
    },
  );
}
