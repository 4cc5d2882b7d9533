import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { File, Paths } from '@test/doubles/expo-file-system';
import { picker } from '@test/doubles/expo-image-picker';
import { press, startApp, type } from '@test/render-app';
import { newItem, newMakeupSession } from '@/domain/records';
import { DRAFTS } from '@/journal/drafts';
import { saveItem } from '@/journal/edits';

it('never holds a saved session beside its draft, which a restart would offer to save again', async () => {
  const journal = await startApp();
  await saveItem(journal, newItem({ id: 'head', name: 'Head' }));
  act(() => router.push('/item/head/makeup'));
  await type('Artist', 'Mo');
  await waitFor(() => expect(journal.snapshot.device(DRAFTS)).not.toEqual({}));
  const draftsOnceSaved: object[] = [];
  journal.subscribe(() => {
    if (journal.snapshot.item('head')!.makeup.length > 0)
      draftsOnceSaved.push(journal.snapshot.device(DRAFTS));
  });
  await type('Artist', 'Momo');
  await press('Save');
  await waitFor(() => expect(draftsOnceSaved).not.toEqual([]));
  expect(draftsOnceSaved[0]).toEqual({});
});

it.each([
  ['its own', 1, { Second: 0, Third: 0 }],
  ['an earlier', 2, { Second: 1, Third: 0 }],
])('keeps a converting photo off other sessions when %s session is removed', async (_, place, counts) => {
  const journal = await startApp();
  const makeup = ['First', 'Second', 'Third'].map((artist) => newMakeupSession({ artist }));
  await saveItem(journal, newItem({ id: 'head', name: 'Head', makeup }));
  act(() => router.push('/item/head/edit'));
  const session = async (number: number) => within(await screen.findByLabelText(`Session ${number}`));
  const write = journal.photos.write.bind(journal.photos);
  let finish: (() => void) | undefined;
  jest
    .spyOn(journal.photos, 'write')
    .mockImplementationOnce((files) => new Promise<void>((go) => (finish = go)).then(() => write(files)));
  const file = new File(Paths.cache, 'face.jpg');
  file.write('600x800');
  picker.next = [{ uri: file.uri }];
  fireEvent.press((await session(place)).getAllByLabelText('Add photos')[0]!);
  await waitFor(() => expect(finish).toBeDefined());
  fireEvent.press((await session(1)).getByText('Remove session'));
  await screen.findByText('Remove this session?');
  fireEvent.press(screen.getAllByText('Remove').at(-1)!);
  await waitFor(() => expect(screen.getAllByText('Remove session').length).toBe(2));
  finish!();
  await press('Save');
  const saved = () => journal.snapshot.item('head')!.makeup;
  await waitFor(() => expect(saved()).toHaveLength(2));
  expect(Object.fromEntries(saved().map((one) => [one.artist, one.beforePhotoIds.length]))).toEqual(counts);
});
