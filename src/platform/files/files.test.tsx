import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { reloadAppAsync } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { Paths, phone } from '@test/doubles/expo-file-system';
import { temporaryFolder } from '@test/temporary';
import { handOver, pickFile } from '.';
import { backupPlace } from '../backup-place';
import { folderAt } from './folder';
import { readText } from './types';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mock('expo-file-system/legacy', () => ({
  async copyAsync({ from, to }: Record<'from' | 'to', string>) {
    const { File } = jest.requireActual('@test/doubles/expo-file-system');
    new File(to).write(await new File(from).bytes());
  },
}));

beforeEach(phone.wipe);

/** The picker gives a new copy in the cache if asked to, and otherwise the provider's address. */
async function pick(name: string, content: string, size: number | undefined = content.length) {
  const original = join(temporaryFolder(), name);
  writeFileSync(original, content);
  jest.mocked(getDocumentAsync).mockImplementationOnce(async (options) => {
    let uri = pathToFileURL(original).href.replace(/^file:/, 'content:');
    if (options?.copyToCacheDirectory) {
      if (Platform.OS === 'android') throw new Error('This copy would block the main thread');
      uri = `${Paths.cache.uri}/copy-of-${name}`;
      new File(uri).write(content);
    }
    return { canceled: false, assets: [{ uri, name, size, lastModified: 0 }] };
  });
  return (await pickFile())!;
}

it('keeps two picked files apart, and lets older ones go', async () => {
  await pick('first.zip', 'one');
  const files = [await pick('second.zip', 'two'), await pick('third.zip', 'three')];
  expect(files.map(({ name }) => name)).toEqual(['second.zip', 'third.zip']);
  expect(await Promise.all(files.map(readText))).toEqual(['two', 'three']);
  const cached = readdirSync(Paths.cache.path, { recursive: true, withFileTypes: true });
  expect(cached.filter((entry) => entry.isFile())).toHaveLength(2);
});

if (Platform.OS === 'android') {
  it.each([5, 0])('reads a file that its provider streams, and says is %d bytes', async (size) => {
    phone.streamsPickedFiles = true;
    expect(await readText(await pick('drive.zip', 'whole', size))).toBe('whole');
  });

  it('refuses a file that came in short', async () => {
    await expect(pick('drive.zip', 'who', 5)).rejects.toThrow('Only 3 of 5 bytes');
  });

  it('takes a folder that already holds one named Backups', async () => {
    phone.pickedFolder = temporaryFolder();
    mkdirSync(join(phone.pickedFolder, 'Backups'));
    await backupPlace.choose!();
    await (await backupPlace.connect())!.write('a.json', '');
    expect(readdirSync(phone.pickedFolder, { recursive: true })).toEqual(['Backups', 'Backups/a.json']);
  });

  it('loads the app again where the folder picker has lost its activity', async () => {
    phone.hasLostPickers = true;
    expect(await backupPlace.choose!()).toBe(false);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
}

it('reports no failure for a double tap, but does for any other', async () => {
  const share = () => handOver({ name: 'a.csv', source: 'file:///a.csv' }, 'text/csv');
  jest.mocked(getDocumentAsync).mockRejectedValueOnce({ code: 'ERR_PICKING_IN_PROGRESS' });
  jest
    .mocked(shareAsync)
    .mockRejectedValueOnce({ code: 'ERR_SHARING_IN_PROGRESS' })
    .mockRejectedValueOnce({ code: 'ERR_SHARING_FAILED' });
  expect([await pickFile(), await share()]).toEqual([null, undefined]);
  await expect(share()).rejects.toEqual({ code: 'ERR_SHARING_FAILED' });
});

it.each([
  [-4, 2, ''],
  [9, 2, ''],
  [1, -1, ''],
  [3, 9, 'de'],
])('reads at %d for %d no more than the file holds', async (offset, length, text) => {
  const file = await pick('damaged.zip', 'abcde');
  expect(String.fromCharCode(...(await file.read(offset, length)))).toBe(text);
});

it('lists a picked folder once to open all its files, and still sees later changes', async () => {
  phone.pickedFolder = temporaryFolder();
  for (const name of ['a.json', 'b.json']) writeFileSync(join(phone.pickedFolder, name), name);
  const folder = folderAt(await Directory.pickDirectoryAsync());
  for (const name of await folder.list()) expect(await readText(await folder.open(name))).toBe(name);
  expect(phone.listings).toBe(1);
  await folder.remove('a.json');
  await folder.write('c.json', 'new');
  expect([await folder.sizeOf('a.json'), await folder.sizeOf('c.json')]).toEqual([0, 3]);
});
