import { act, screen, waitFor } from 'expo-router/testing-library';
import { getAllScheduledNotificationsAsync } from 'expo-notifications';
import { openBackedUpDevice } from '@test/backups';
import { backupOf, mergeFrom } from '@test/merging';
import { press, startApp } from '@test/render-app';
import { newInstalment, newItem, newPurchase } from '@/domain/records';
import { editItem, saveItem } from '@/journal/edits';
import { mergeOpened } from './actions';

const story = 'Once upon a time. '.repeat(50);
const final = newInstalment('final', { amount: 200_00, dueDate: '2099-06-01' });
const head = newItem({
  name: 'Spring head',
  purchase: newPurchase({ totalPrice: 200_00, instalments: [final] }),
});
const body = newItem({ name: 'Slim body', notes: story });

test('a merge keeps its choices through an edit made meanwhile, and ends the reminder of a paid final', async () => {
  const tablet = await openBackedUpDevice('iPad', null);
  await saveItem(tablet.journal, head);
  await saveItem(tablet.journal, body);
  const journal = await startApp();
  await act(async () => mergeFrom(journal, await backupOf(tablet)));
  await waitFor(async () => expect(await getAllScheduledNotificationsAsync()).toHaveLength(1));

  const paid = { ...head.purchase!, instalments: [{ ...final, paidAt: '2027-03-01' }] };
  await saveItem(tablet.journal, { ...head, purchase: paid });
  await saveItem(tablet.journal, { ...body, notes: `${story}\nYellowed` });
  await act(() => saveItem(journal, { ...body, notes: `${story}\nRestrung` }));
  void mergeOpened(journal, await backupOf(tablet));
  await press('Decide 1');
  expect(screen.getByText(/^….{50,60}Yellowed$/)).toBeTruthy();
  await press(/^Keep both/, 'radio');
  await press('Next');

  await act(() => editItem(journal, head.id, (item) => ({ ...item, name: 'Winter head' })));
  await press('Merge');
  await screen.findByText(/^The journal changed meanwhile/);
  await press('Decide 1');
  await press('Winter head', 'radio');
  await press(/2027/, 'radio');
  await press('Next');
  await press('Merge');
  await screen.findByText('Changes from iPad merged');
  expect(journal.snapshot.item(body.id)!.notes).toBe(`${story}\nRestrung\nYellowed`);
  expect(journal.snapshot.item(head.id)).toMatchObject({ name: 'Winter head', purchase: paid });
  await waitFor(async () => expect(await getAllScheduledNotificationsAsync()).toEqual([]));
});
