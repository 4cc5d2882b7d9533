import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { File, Paths, phone } from '@test/doubles/expo-file-system';
import { unreleased } from '@test/doubles/expo-image-manipulator';
import { picker } from '@test/doubles/expo-image-picker';
import { expectLogged } from '@test/log';
import { pickDay, press, quitApp, startApp, type } from '@test/render-app';
import { newItem, newOrder } from '@/domain/records';
import { DRAFTS } from '@/journal/drafts';
import { editItem, saveItem, saveRecord } from '@/journal/edits';

beforeEach(phone.wipe);

function picked(fileName: string, content: string) {
  const file = new File(Paths.cache, fileName);
  file.write(content);
  return { uri: file.uri, fileName };
}

it('adds an item with a photo, and has it after a restart', async () => {
  expectLogged('converting a picture', 'adding a photo');
  await startApp();
  expect(await screen.findByText('No items yet')).toBeOnTheScreen();
  await press('Add item');
  await type('Name', 'Blue wig');
  await press('Wig', 'radio');
  picker.next = [picked('wig.heic', '4000x3000'), picked('notes.pdf', '%PDF')];
  await press('Add photos');
  expect(await screen.findByText('“notes.pdf” is not a picture that can be read here.')).toBeOnTheScreen();
  await press('Save');
  expect(await screen.findByRole('heading', { name: 'Blue wig' })).toBeOnTheScreen();
  await quitApp();

  Paths.cache.list().forEach((entry) => entry.delete());
  const journal = await startApp();
  expect(await screen.findByRole('link', { name: /Blue wig/ })).toHaveTextContent(/Owned/);
  const [photoId] = journal.snapshot.items[0]!.photoIds;
  expect(new TextDecoder().decode((await journal.photos.read(photoId!))!)).toBe('2048x1536');
  await waitFor(async () =>
    expect(await new File(Paths.cache, 'thumbnails', `${photoId}.jpg`).text()).toBe('560x420'),
  );
  expect(unreleased.size).toBe(0);
});

it('explains a denied camera and offers the library', async () => {
  picker.allowsCamera = false;
  await startApp('/item/new');
  await press('Take a photo');
  expect(await screen.findByText('The camera is not allowed')).toBeOnTheScreen();
  picker.next = [picked('head.jpg', '600x800')];
  await press('Choose from the library');
  expect(await screen.findByLabelText('Photos: photo 1 of 1')).toBeOnTheScreen();
});

it('reopens the form, with the picked photo, after the system ended the app', async () => {
  const journal = await startApp('/item/new');
  await type('Name', 'Half typed');
  await press('Add photos');
  await waitFor(() =>
    expect(journal.snapshot.device(DRAFTS)).toMatchObject({
      '/item/new?': { values: { name: 'Half typed' } },
    }),
  );
  // Android unmounts React as it takes the activity away, here before a pause has written the last word.
  await type('Name', 'Half typed wig');
  screen.unmount();
  await new Promise((resume) => setTimeout(resume, 100));
  await quitApp();

  picker.pending = [picked('head.jpg', '600x800')];
  await startApp();
  expect(await screen.findByDisplayValue('Half typed wig')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Photos: photo 1 of 1')).toBeOnTheScreen();
});

it('drops the draft of a form that is discarded', async () => {
  const journal = await startApp();
  await press('Add item');
  await type('Name', 'Half typed');
  await waitFor(() => expect(journal.snapshot.device(DRAFTS)).not.toEqual({}));
  await press('Cancel');
  await press('Discard');
  await waitFor(() => expect(journal.snapshot.device(DRAFTS)).toEqual({}));
});

it('goes on with "Add from photos" after Android ended the app', async () => {
  const before = await startApp('/add-from-photos');
  await press('Wig', 'radio');
  picker.endsApp = true;
  fireEvent.press(screen.getByText('Choose photos'));
  await waitFor(() => expect(picker.endsApp).toBe(false));
  expect(before.snapshot.items).toEqual([]);
  await quitApp();

  picker.pending = [picked('wig.jpg', '600x800')];
  const journal = await startApp();
  await screen.findByText('Item 1 of 1');
  expect(journal.snapshot.items).toEqual([expect.objectContaining({ category: 'wig' })]);
  await press('Name it later');
  await waitFor(() => expect(journal.snapshot.device(DRAFTS)).toEqual({}));
});

it("takes a day from the system's date picker, late in the evening too", async () => {
  const journal = await startApp('/item/new?category=clothes');
  await type('Name', 'Dress');
  await press('Add module');
  await press(/^Creation/);
  await pickDay('Started on', '2026-12-31');
  await press('Save');
  await waitFor(() => expect(journal.snapshot.items[0]?.creation?.startedAt).toBe('2026-12-31'));
});

it('keeps a change that arrived while the editor was open', async () => {
  const journal = await startApp();
  await saveItem(journal, newItem({ id: 'head', name: 'Head' }));
  act(() => router.push('/item/head/edit'));
  await type('Name', 'Renamed');
  await editItem(journal, 'head', (item) => ({ ...item, notes: 'From the tablet' }));
  await press('Save');
  await waitFor(() =>
    expect(journal.snapshot.item('head')).toMatchObject({ name: 'Renamed', notes: 'From the tablet' }),
  );
});

it('does not offer to make a wish of an item that is on an order', async () => {
  const journal = await startApp();
  await saveItem(journal, newItem({ id: 'head', name: 'Head' }));
  const lines = [{ itemId: 'head', price: null, deliveredAt: null }];
  await saveRecord(journal, 'orders', newOrder({ lines }));
  act(() => router.push('/item/head/edit'));
  await press('Add module');
  expect(await screen.findByRole('button', { name: /^Creation/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Wish/ })).toBeNull();
});
