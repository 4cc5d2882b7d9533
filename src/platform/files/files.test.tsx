import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { Paths, phone } from '@test/doubles/expo-file-system';
import { temporaryFolder } from '@test/temporary';
import { handOver, pickFile } from '.';
import { folderAt } from './folder';
import { readText } from './types';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(phone.wipe);

/** The picker gives a new copy in the cache if asked to, and otherwise the provider's address. */
async function pick(name: string, content: string) {
  const original = join(temporaryFolder(), name);
  writeFileSync(original, content);
  jest.mocked(getDocumentAsync).mockImplementationOnce(async (options) => {
    let uri = pathToFileURL(original).href.replace(/^file:/, 'content:');
    if (options?.copyToCacheDirectory) {
      if (Platform.OS === 'android') throw new Error('This copy would block the main thread');
      uri = `${Paths.cache.uri}/copy-of-${name}`;
      new File(uri).write(content);
    }
    return { canceled: false, assets: [{ uri, name, lastModified: 0 }] };
  });
  return (await pickFile())!;
}

it('keeps only the last picked file in the cache', async () => {
  await pick('first.zip', 'one');
  const file = await pick('second.zip', 'two');
  expect([file.name, await readText(file)]).toEqual(['second.zip', 'two']);
  expect(readdirSync(Paths.cache.path)).toHaveLength(1);
});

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
