import { totalsOf } from '@/domain/finance/figures';
import { blankOrderForm, formOf, lineFor, newLine } from '@/domain/orders/form';
import { newItem, newWish } from '@/domain/records';
import { findItems } from '@/domain/search';
import { shelfOf } from '@/domain/shelves';
import { priceOf, statusOf } from '@/domain/status';
import { openDevice } from '@test/device';
import { deleteItems, saveItem, undeleteItems } from './edits';
import { saveOrder } from './order-edits';
import { markArrived } from './purchase-edits';
import { purgeRecords } from './purge';

const TODAY = '2027-03-10';

/** A wish for 200 and a new wig for 100, ordered together for 270. */
async function withOrder() {
  const device = await openDevice();
  const wish = newItem({ name: 'Head', wish: newWish({ expectedPrice: 200_00 }) });
  await saveItem(device.journal, wish);
  const base = blankOrderForm(TODAY);
  const lines = [lineFor(wish), { ...newLine('wig'), price: 100_00 }];
  const purchase = { ...base.purchase, store: 'Moon Atelier', totalPrice: 270_00 };
  await saveOrder(device.journal, { ...base, name: 'Luna', lines, purchase }, base);
  const ids = lines.map(({ id }) => id);
  return { device, ids, items: () => ids.map((id) => device.journal.snapshot.item(id)!) };
}

test('an order makes its new items, takes its wishes, and outlives a restart', async () => {
  const { device, items } = await withOrder();
  await device.restart();
  expect(items().map((item) => [item.name, shelfOf(item), priceOf(item)])).toEqual([
    ['Head', 'collection', 180_00],
    ['Luna · Wig', 'collection', 90_00],
  ]);
  expect(findItems(items(), 'moon', device.journal.snapshot)).toHaveLength(2);
});

test('a line arrives by itself, also under an open editor, and the last one delivers the order', async () => {
  const { device, ids, items } = await withOrder();
  const { journal } = device;
  const base = formOf(journal.snapshot.orders[0]!);
  await markArrived(journal, [ids[1]!], TODAY);
  await saveOrder(journal, { ...base, name: 'Stella' }, base);
  expect(items().map(statusOf)).toEqual(['awaiting_delivery', 'owned']);
  await markArrived(journal, [ids[0]!], TODAY);
  expect(journal.snapshot.orders).toMatchObject([{ name: 'Stella', deliveredAt: TODAY }]);
});

test('an order leaves the figures and returns with its items, and is purged with the last', async () => {
  const { device, ids, items } = await withOrder();
  const { journal } = device;
  await deleteItems(journal, ids);
  expect(totalsOf(journal.snapshot.items).spent).toBe(0);
  await undeleteItems(journal, [ids[1]!]);
  await purgeRecords(journal, ids);
  expect([totalsOf(journal.snapshot.items).spent, priceOf(items()[1]!)]).toEqual([270_00, 90_00]);
  await deleteItems(journal, [ids[1]!]);
  await purgeRecords(journal, ids);
  expect(journal.snapshot.orders).toEqual([]);
});

test('an item that no change touched keeps its identity, so that lists do not redraw it', async () => {
  const { device, items } = await withOrder();
  const [head] = items();
  await saveItem(device.journal, newItem({ name: 'Another' }));
  expect(items()[0]).toBe(head);
});
