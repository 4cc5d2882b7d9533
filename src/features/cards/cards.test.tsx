import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { newItem } from '@/domain/records';
import { saveItem } from '@/journal/edits';
import { CAPTURED } from '@test/doubles/react-native-view-shot';
import { press, startApp, type } from '@test/render-app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

it('hands a card to the share sheet as a file, also if its photo is missing', async () => {
  const journal = await startApp();
  const head = newItem({ name: 'Spring', category: 'head', photoIds: ['gone'] });
  await act(() => saveItem(journal, head));
  act(() => router.push(`/card/brief?of=${head.id}`));
  await type('My wishes', 'Freckles');
  expect(await screen.findByText('Freckles')).toHaveProp('allowFontScaling', false);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled());
  await press('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [address, options] = jest.mocked(shareAsync).mock.calls[0]!;
  expect([readFileSync(fileURLToPath(address)), options]).toEqual([CAPTURED, { mimeType: 'image/jpeg' }]);
});

it('shows, and keeps, the reference photos that reach the item after its brief has opened', async () => {
  const journal = await startApp();
  const head = newItem({ name: 'Spring', category: 'head', photoIds: ['own'] });
  await act(() => saveItem(journal, head));
  act(() => router.push(`/card/brief?of=${head.id}`));
  await screen.findByRole('checkbox', { name: /photo 1 of 1/, checked: true });
  await act(() => saveItem(journal, { ...head, referenceIds: ['added'] }, head));
  expect(screen.getByRole('checkbox', { name: /photo 1 of 2/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /photo 2 of 2/ })).not.toBeChecked();
  await type('My wishes', 'Freckles');
  await waitFor(() =>
    expect(journal.snapshot.item(head.id)).toMatchObject({
      makeupWishes: 'Freckles',
      referenceIds: ['added'],
    }),
  );
});
