import { act, screen, waitFor } from 'expo-router/testing-library';
import { getAllScheduledNotificationsAsync } from 'expo-notifications';
import { openBackedUpDevice } from '@test/backups';
import { expectLogged } from '@test/log';
import { backupOf, mergeFrom } from '@test/merging';
import { press, startApp } from '@test/render-app';
import { readAsForeign } from '@/domain/payments/foreign';
import { newInstalment, newItem, newPurchase } from '@/domain/records';
import { editItem, saveItem } from '@/journal/edits';
import { backupsOf } from '../service';

const story = 'Once upon a time. '.repeat(50);
const final = newInstalment('final', { amount: 200_00, dueDate: '2099-06-01' });
const head = newItem({
  name: 'Spring head',
  purchase: newPurchase({ totalPrice: 200_00, instalments: [final] }),
});
const body = newItem({ name: 'Slim body', notes: story });

test('a merge keeps its choices through an edit made meanwhile, and ends the reminder of a paid final', async () => {
  expectLogged('an action');
  const tablet = await openBackedUpDevice('iPad', null);
  await saveItem(tablet.journal, head);
  await saveItem(tablet.journal, body);
  const journal = await startApp();
  const review = () => act(async () => (await backupsOf(journal)).reviewMerge(await backupOf(tablet)));
  await review();
  await press('Merge');
  await screen.findByText('Changes from iPad merged');
  await waitFor(async () => expect(await getAllScheduledNotificationsAsync()).toHaveLength(1));

  const paid = { ...head.purchase!, instalments: [{ ...final, paidAt: '2027-03-01' }] };
  await saveItem(tablet.journal, { ...head, name: 'Summer head', purchase: paid });
  await saveItem(tablet.journal, { ...body, notes: `${story}\nYellowed` });
  await act(() => saveItem(journal, { ...body, notes: `${story}\nRestrung` }));
  await review();
  await press('Decide 1');
  expect(screen.getByText(/^….{50,60}Yellowed$/)).toBeTruthy();
  await press(/^Keep both/, 'radio');
  await press('Next');

  await act(() => editItem(journal, head.id, (item) => ({ ...item, name: 'Winter head' })));
  await press('Merge');
  await screen.findByText(/^The journal changed meanwhile/);
  await press('Decide 1');
  await press('Winter head', 'radio');
  await press('Next');
  await press('Merge');
  await waitFor(() => expect(screen.queryByText('Changes from iPad')).toBeNull());
  expect(journal.snapshot.item(body.id)!.notes).toBe(`${story}\nRestrung\nYellowed`);
  expect(journal.snapshot.item(head.id)).toMatchObject({ name: 'Winter head', purchase: paid });
  await waitFor(async () => expect(await getAllScheduledNotificationsAsync()).toEqual([]));
});

test('a foreign amount is asked about in the currency that each device gave it', async () => {
  const pricedIn = (foreignCurrency: string, price: number) => ({
    ...body,
    purchase: readAsForeign(newPurchase({ totalPrice: price }), {
      foreignCurrency,
      rate: '0.1',
      homeCurrency: 'USD',
    }),
  });
  const tablet = await openBackedUpDevice('iPad', null);
  await saveItem(tablet.journal, pricedIn('CNY', 1600_00));
  const journal = await startApp();
  await act(() => saveItem(journal, pricedIn('EUR', 200_00)));
  await act(async () => (await backupsOf(journal)).reviewMerge(await backupOf(tablet)));
  await press('Decide 1');
  expect(screen.getByText(/CN¥1,600\.00/)).toBeTruthy();
  expect(screen.getByText(/€200\.00/)).toBeTruthy();
});

test('of more photos than there is room for, she picks from both devices', async () => {
  const tablet = await openBackedUpDevice('iPad', null);
  await saveItem(tablet.journal, body);
  const journal = await startApp();
  await act(async () => mergeFrom(journal, await backupOf(tablet)));
  await saveItem(tablet.journal, { ...body, photoIds: [...'fghij'] });
  await act(() => saveItem(journal, { ...body, photoIds: [...'abcde'] }));
  await act(async () => (await backupsOf(journal)).reviewMerge(await backupOf(tablet)));
  await press('Decide 1');
  await press(/^This device/, 'radio');
  for (const place of [2, 7, 10]) await press(new RegExp(`${place} of 10`), 'checkbox');
  await press('Next');
  await press('Merge');
  await waitFor(() => expect(journal.snapshot.item(body.id)!.photoIds).toEqual([...'acdegj']));
});
