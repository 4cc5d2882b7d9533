import fc from 'fast-check';
import { readData } from '@/backup/format/read-data';
import { writeData } from '@/backup/format/write-data';
import { totalsOf } from '@/domain/finance/figures';
import { priceOf } from '@/domain/items/price';
import { shelfOf } from '@/domain/items/shelves';
import { statusOf, unpaidOf } from '@/domain/items/status';
import { applyChanges } from '@/domain/merge/three-way';
import { PURCHASE } from '@/domain/modules';
import { blankOrderForm, formOf, lineFor, newLine } from '@/domain/orders/form';
import { billsFor } from '@/domain/orders/shares';
import { withInstalment } from '@/domain/payments/instalments';
import { newInstalment, newItem, newWish } from '@/domain/records';
import { wholeTextOf } from '@/domain/search/search-text';
import { purchaseWait } from '@/domain/waiting/waits';
import { anyCollection } from '@test/arbitraries';
import { openDevice } from '@test/device';
import { byId } from './change';
import { DRAFTS, keepDraft, saveDraft } from './drafts';
import { deleteItems, saveItem, undeleteItems } from './edits';
import { saveOrder, shipTogether } from './order-edits';
import { editPurchase, markArrived } from './purchase-edits';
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
  expect(wholeTextOf(items()[0]!, device.journal.snapshot)).toContain('moon atelier');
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

test('an order whose last awaited item was deleted can still be marked as arrived', async () => {
  const { device, ids, items } = await withOrder();
  const { journal } = device;
  await markArrived(journal, [ids[0]!], '2027-03-09');
  await deleteItems(journal, [ids[1]!]);
  await markArrived(journal, [], TODAY, billsFor(items()[0]!)[0]);
  expect(journal.snapshot.orders).toMatchObject([{ deliveredAt: TODAY }]);
});

test('a refund that was entered meanwhile takes back no change to the order’s name or lines', async () => {
  const { device, ids, items } = await withOrder();
  const { journal } = device;
  const bill = billsFor(items()[0]!)[0]!;
  const base = formOf(bill.order!);
  await saveOrder(journal, { ...base, name: 'Stella' }, base);
  await markArrived(journal, [ids[1]!], TODAY);
  const refunded = { ...bill.purchase, refund: 5_00 };
  await editPurchase(journal, bill, (latest) => applyChanges(PURCHASE, bill.purchase, refunded, latest));
  expect(journal.snapshot.orders).toMatchObject([
    { name: 'Stella', refund: 5_00, lines: [{ deliveredAt: null }, { deliveredAt: TODAY }] },
  ]);
});

test('a new order takes its draft along, so that no restart offers to save it again', async () => {
  const { journal } = await openDevice();
  const base = blankOrderForm(TODAY);
  const values = { ...base, lines: [newLine('wig')] };
  await keepDraft(journal, '/order/new', { base, values }, []);
  await saveDraft(journal, '/order/new', () => saveOrder(journal, values, base));
  expect(journal.snapshot.device(DRAFTS)).toEqual({});
});

test('an order’s receipts are removed for good with its last item', async () => {
  const { device, ids, items } = await withOrder();
  const { journal, photos } = device;
  await photos.write(new Map([['receipt', new Uint8Array([1])]]));
  await editPurchase(journal, billsFor(items()[0]!)[0]!, (order) => ({ ...order, receiptIds: ['receipt'] }));
  await deleteItems(journal, ids);
  await purgeRecords(journal, ids);
  expect(await photos.list()).toEqual([]);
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

test('a parcel stands in for an order’s unquoted shipping once it holds all of it, and delivers it', async () => {
  const { device, ids, items } = await withOrder();
  const { journal } = device;
  await editPurchase(journal, billsFor(items()[0]!)[0]!, (order) =>
    withInstalment(order, newInstalment('shipping')),
  );
  const ship = (some: string[]) =>
    shipTogether(journal, some, { amount: 30_00, dueDate: null, paidAt: TODAY, trackingNumber: '' }, TODAY);
  const undo = await ship([ids[0]!]);
  expect(unpaidOf(items()[0]!)).toHaveLength(1);
  await undo();
  await ship(ids);
  await markArrived(journal, ids, TODAY, billsFor(items()[0]!)[1]);
  expect(items().map((item) => [statusOf(item), priceOf(item)])).toEqual([
    ['owned', 195_00],
    ['owned', 105_00],
  ]);
});

test('a parcel goes on with the wait of what it holds, and is not awaited once that has come', async () => {
  const { device, ids, items } = await withOrder();
  const later = '2027-04-09';
  await shipTogether(
    device.journal,
    ids,
    { amount: 30_00, dueDate: null, paidAt: later, trackingNumber: '' },
    later,
  );
  const [order, parcel] = billsFor(items()[0]!);
  expect(purchaseWait(parcel!.purchase, later)).toBe(30);
  await markArrived(device.journal, ids, later, order);
  expect(items().map(statusOf)).toEqual(['owned', 'owned']);
});

test('an item that no change touched keeps its identity, so that lists do not redraw it', async () => {
  const { device, items } = await withOrder();
  const [head] = items();
  await saveItem(device.journal, newItem({ name: 'Another' }));
  expect(items()[0]).toBe(head);
});

test('any order comes back from the database and from data.json as it was, its prices written as decimals', async () => {
  const record = {
    id: 'a',
    createdAt: '2027-03-10T12:00:00Z',
    deviceName: 'iPad',
    itemCount: 0,
    sizeBytes: 0,
    schemaVersion: 2,
  };
  await fc.assert(
    fc.asyncProperty(anyCollection, async ({ items, orders }) => {
      const device = await openDevice();
      await device.journal.write({ items: byId(items), orders: byId(orders) });
      await device.restart();
      const { snapshot } = device.journal;
      expect(new Set(snapshot.orders)).toEqual(new Set(orders));
      const contents = {
        record,
        settings: snapshot.settings,
        collection: snapshot,
        photos: [],
        lineages: new Map(),
      };
      const { bytes } = await writeData(contents);
      const { read } = await readData(bytes);
      expect(orders.map(({ id }) => read(id))).toEqual(orders);
      expect(new TextDecoder().decode(bytes)).not.toMatch(/"price":\d/);
    }),
    { seed: 3, numRuns: 15 },
  );
});
