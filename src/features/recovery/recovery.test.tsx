import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { File, phone } from '@test/doubles/expo-file-system';
import { expectLogged } from '@test/log';
import { databaseFolder } from '@test/native-sqlite';
import { press, quitApp, startApp } from '@test/render-app';
import { temporaryFolder } from '@test/temporary';

beforeEach(() => expectLogged('reading the journal', 'setting the journal aside'));
afterEach(() => jest.restoreAllMocks());

async function restartDamaged() {
  await quitApp();
  writeFileSync(join(databaseFolder, 'journal.db'), new Uint8Array(4096).fill(7));
  await startApp();
}

it('tells of a damaged journal at each start, until the collector starts an empty one', async () => {
  await startApp();
  await restartDamaged();
  await screen.findByText('Save the damaged file');
  await quitApp();
  await startApp();
  await screen.findByText('Restore from file');
  await press('Start with an empty journal');
  await screen.findByText('No items yet');
  await quitApp();
  await startApp();
  expect(screen.queryByText('Damaged journal')).toBeNull();
  expect(screen.getByText('No items yet')).toBeOnTheScreen();
  await restartDamaged();
  await screen.findByText('Save damaged file 1 of 2');
  expect(screen.getByText('Save damaged file 2 of 2')).toBeOnTheScreen();
});

// Android writes there in another way than iOS.
it('saves a backup straight into a picked folder when the phone is full', async () => {
  const drive = (phone.pickedFolder = temporaryFolder());
  await startApp('/settings');
  jest.spyOn(File.prototype, 'create').mockImplementation(() => {
    throw new Error('ENOSPC (No space left on device)');
  });
  fireEvent.press(await screen.findByText('Save backup as file'));
  await screen.findByText('This device has no room for the file');
  await press('Choose a folder');
  await waitFor(() =>
    expect(readdirSync(drive).map((name) => Object.keys(unzipSync(readFileSync(join(drive, name)))))).toEqual(
      [['data.json']],
    ),
  );
});
