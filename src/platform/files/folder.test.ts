import { Directory } from 'expo-file-system';
import { phone } from '@test/doubles/expo-file-system';
import { temporaryFolder } from '@test/temporary';
import { folderAt } from './folder';
import { readText } from './types';

it('reads a file in a picked folder although Android closes a handle under it', async () => {
  phone.pickedFolder = temporaryFolder();
  const folder = folderAt(await Directory.pickDirectoryAsync());
  await folder.write('a.json', 'whole');
  phone.losesNextHandle = true;
  expect(await readText(await folder.open('a.json'))).toBe('whole');
});
