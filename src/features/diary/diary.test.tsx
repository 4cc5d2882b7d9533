import { screen } from 'expo-router/testing-library';
import { File, Paths } from '@test/doubles/expo-file-system';
import { picker } from '@test/doubles/expo-image-picker';
import { press, startApp } from '@test/render-app';

it('dates an entry by what the phone’s picker read from its photo', async () => {
  const journal = await startApp('/journal');
  await press('New entry');
  const file = new File(Paths.cache, 'doll.heic');
  file.write('3000x4000');
  picker.next = [{ uri: file.uri, exif: { DateTimeOriginal: '2025:04:05 23:30:00' } }];
  await press('Add photos');
  await screen.findByText('The day on which the photo was taken.');
  await press('Save');
  await screen.findByText('Delete entry');
  expect(journal.snapshot.entries).toMatchObject([{ day: '2025-04-05', photoIds: [expect.any(String)] }]);
});
