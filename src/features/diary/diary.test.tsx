import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { File, Paths } from '@test/doubles/expo-file-system';
import { picker } from '@test/doubles/expo-image-picker';
import { press, startApp } from '@test/render-app';
import { newCharacter, newEntry } from '@/domain/records';
import { deleteCharacter, saveCharacter } from '@/journal/character-edits';
import { saveRecord } from '@/journal/edits';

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

it('gives the look of a deleted character to one other', async () => {
  const journal = await startApp();
  for (const name of ['Aria', 'Luna', 'Pip']) await saveCharacter(journal, newCharacter({ id: name, name }));
  await saveRecord(
    journal,
    'entries',
    newEntry({ id: 'look', day: '2025-04-05', kind: 'look', ocIds: ['Aria'] }),
  );
  await deleteCharacter(journal, 'Aria');
  act(() => router.push('/entry/look/edit'));
  await screen.findByText('Edit look');
  fireEvent.press(screen.getByText('Link a character'));
  await press(/Luna/, 'radio');
  await press(/Pip/, 'radio');
  await press('Done');
  await press('Save');
  await waitFor(() => expect(journal.snapshot.entries).toMatchObject([{ kind: 'look', ocIds: ['Pip'] }]));
});
