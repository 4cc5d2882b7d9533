import { Platform } from 'react-native';
import { openDevice } from '@test/device';
import { system } from '@test/doubles/expo-notifications';
import { daysAfter } from '@/domain/days';
import { newInstalment, newItem, newPurchase } from '@/domain/records';
import { notifier } from '@/platform/notifier';
import { deleteItems, saveItem } from './edits';
import { reminderKeeper } from './reminder-keeper';

beforeEach(system.reset);

const dueIn = (days: number) =>
  newItem({
    id: `in-${days}`,
    name: 'Head',
    purchase: newPurchase({
      instalments: [newInstalment('final', { dueDate: daysAfter('2027-03-10', days) })],
    }),
  });
const pendingDays = () =>
  [...system.pending.values()]
    .map(({ content }) => Number(String(content.data!.itemId).slice(3)))
    .sort((a, b) => a - b);
const range = (from: number, to: number) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

it('schedules the soonest of 70, added last, and the rest as time passes', async () => {
  const { journal, clock } = await openDevice();
  const update = reminderKeeper(journal, notifier);
  for (const days of range(11, 80).reverse()) await saveItem(journal, dueIn(days)).then(update);
  expect(pendingDays()).toEqual(range(11, 60));
  clock.now = new Date('2027-04-06T12:00');
  system.passTime(clock.now);
  await update();
  expect(pendingDays()).toEqual(range(31, 80));
});

it('asks for permission when the first reminder is due to be scheduled, and only once', async () => {
  const { journal } = await openDevice();
  const update = reminderKeeper(journal, notifier);
  system.answer = 'deny';
  await saveItem(journal, newItem({ name: 'Wig' })).then(update);
  expect(system.questions).toBe(0);
  for (const days of [10, 20]) await saveItem(journal, dueIn(days)).then(update);
  expect([system.questions, pendingDays()]).toEqual([1, []]);
  system.permission = { status: 'granted', canAskAgain: false };
  await update();
  expect(pendingDays()).toEqual([10, 20]);
});

it('cancels for a deleted item, and schedules again on undo', async () => {
  const { journal } = await openDevice();
  const update = reminderKeeper(journal, notifier);
  await saveItem(journal, dueIn(10)).then(update);
  const undo = await deleteItems(journal, ['in-10']);
  await update();
  expect(pendingDays()).toEqual([]);
  await undo().then(update);
  expect(pendingDays()).toEqual([10]);
});

it('schedules everything again on a cold start, whatever the list says', async () => {
  const { journal } = await openDevice();
  await saveItem(journal, dueIn(10)).then(reminderKeeper(journal, notifier));
  const [stale] = system.pending.values();
  await reminderKeeper(journal, notifier)();
  expect([...system.pending.values()].map((request) => request === stale)).toEqual([false]);
});

if (Platform.OS === 'android')
  describe('an alarm that Android has not rung on time', () => {
    async function runningLate() {
      const { journal, clock } = await openDevice();
      await saveItem(journal, dueIn(10)).then(reminderKeeper(journal, notifier));
      clock.now = system.now = new Date('2027-03-17T09:20');
      const update = reminderKeeper(journal, notifier);
      await update();
      return { journal, update };
    }

    it('survives a start of the app, and goes with its item', async () => {
      const { journal, update } = await runningLate();
      expect(pendingDays()).toEqual([10]);
      await deleteItems(journal, ['in-10']).then(update);
      expect(pendingDays()).toEqual([]);
    });

    it('goes when the reminder is moved to another time that has passed', async () => {
      const { journal, update } = await runningLate();
      await journal.write({ settings: { remindTime: '08:00' } }).then(update);
      expect(pendingDays()).toEqual([]);
    });
  });
