import { AppState } from 'react-native';
import { openDevice } from '@test/device';
import { expectLogged } from '@test/log';
import { statusOf } from '@/domain/items/status';
import { newItem, newOrder } from '@/domain/records';
import { byId, removing } from '@/journal/change';
import { Journal } from '@/journal/journal';
import { readSmallFile, writeSmallFile } from '@/platform/small-files';
import { keepFirstScreen, LARGE_JOURNAL, readFirstScreen } from './first-screen';

const items = Array.from({ length: LARGE_JOURNAL }, (_, index) =>
  newItem({ id: `item-${index}`, name: `Item ${String(index).padStart(4, '0')}` }),
);
const order = newOrder({ name: 'Set', lines: [{ itemId: 'item-0', price: null, deliveredAt: null }] });
const firstName = () => readFirstScreen()?.records.items.list[0]!.name;

async function openLarge() {
  const device = await openDevice();
  const settings = { sortKey: 'name', sortDir: 'asc' } as const;
  await device.journal.write({ items: byId(items), orders: byId([order]), settings });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const listen = jest.spyOn(AppState, 'addEventListener');
  keepFirstScreen(device.journal);
  return { ...device, leave: () => listen.mock.lastCall![1]('background') };
}

afterEach(() => jest.useRealTimers());

it('shows the first items with their orders, and holds writes back until all is read', async () => {
  const { journal, sqlite, photos } = await openLarge();
  const early = new Journal(photos, journal.now, readFirstScreen()!);
  expect(early.snapshot).toMatchObject({ isWhole: false, items: items.slice(0, 60) });
  expect(early.snapshot.items.slice(0, 2).map(statusOf)).toEqual(['awaiting_delivery', 'owned']);

  const seenByWrite = early.withLock((snapshot) => snapshot);
  expect(await Journal.open({ sqlite, photos, now: journal.now, currency: 'USD', early })).toBe(early);
  expect(await seenByWrite).toMatchObject({ isWhole: true, items });
});

it('follows the sort at once, and is void from a change of items until a pause, or until she leaves', async () => {
  const { journal, leave } = await openLarge();
  await journal.write({ settings: { sortDir: 'desc' } });
  expect(firstName()).toBe('Item 0999');

  for (const [name, wait] of [
    ['Yuki', jest.runOnlyPendingTimers],
    ['Zoe', leave],
  ] as const) {
    await journal.write({ items: byId([newItem({ name })]) });
    expect(readFirstScreen()).toBeNull();
    wait();
    expect(firstName()).toBe(name);
  }
});

it('keeps nothing of a journal that has become small', async () => {
  const { journal } = await openLarge();
  await journal.write({ items: removing(['item-1']) });
  expect(readSmallFile('first-screen')).toBe('');
});

it.each([
  ['was cut off', (text: string) => text.slice(0, 500)],
  ['another version wrote', (text: string) => text.replace(/"version":\d+/, '"version":99')],
])('shows none that %s', async (_, change) => {
  expectLogged('reading the first screen');
  await openLarge();
  writeSmallFile('first-screen', change(readSmallFile('first-screen')));
  expect(readFirstScreen()).toBeNull();
});
