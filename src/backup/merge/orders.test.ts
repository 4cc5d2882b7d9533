import { totalsOf } from '@/domain/finance/figures';
import { newInstalment, newItem, newOrder } from '@/domain/records';
import { deleteItems, deleteRecords, editItem, saveItem, saveRecord, undeleteItems } from '@/journal/edits';
import { purgeRecords } from '@/journal/purge';
import { openBackedUpDevice, type Device } from '@test/backups';
import { backupOf, mergeFrom } from '@test/merging';

const head = newItem({ name: 'Spring head' });
const order = newOrder({
  totalPrice: 200_00,
  instalments: [newInstalment('final', { amount: 200_00, paidAt: '2027-03-01' })],
  lines: [{ itemId: head.id, price: null, deliveredAt: null }],
});

const pull = async (device: Device, from: Device) => mergeFrom(device.journal, await backupOf(from));
const spentOn = ({ journal }: Device) => totalsOf(journal.snapshot.items).spent;
const editHead = ({ journal }: Device) =>
  editItem(journal, head.id, (item) => ({ ...item, notes: 'Chipped' }));

async function twoDevices() {
  const [phone, tablet] = [await openBackedUpDevice('Phone', null), await openBackedUpDevice('iPad', null)];
  await saveItem(phone.journal, head);
  await saveRecord(phone.journal, 'orders', order);
  await pull(tablet, phone);
  return { phone, tablet };
}

async function purgeHead({ journal }: Device) {
  await deleteItems(journal, [head.id]);
  await purgeRecords(journal, [head.id]);
  expect(journal.snapshot.orders).toEqual([]);
}

describe.each(['phone', 'tablet'])('the %s merges first', (first) => {
  async function exchange(phone: Device, tablet: Device) {
    const [a, b] = first === 'phone' ? [phone, tablet] : [tablet, phone];
    await pull(a, b);
    const atOnce = spentOn(a);
    await pull(b, a);
    return [atOnce, spentOn(b)];
  }

  test.each([false, true])(
    'an item comes back with its purged order (order edited: %s)',
    async (isEdited) => {
      const { phone, tablet } = await twoDevices();
      if (isEdited) await saveRecord(tablet.journal, 'orders', { ...order, store: 'Moon' });
      await purgeHead(tablet);
      await editHead(phone);
      expect(await exchange(phone, tablet)).toEqual([200_00, 200_00]);
    },
  );

  test('an order waits with its item in Recently deleted, and stays purged where it was', async () => {
    const { phone, tablet } = await twoDevices();
    await purgeHead(tablet);
    expect(await exchange(phone, tablet)).toEqual([0, 0]);
    expect(tablet.journal.snapshot.orders).toEqual([]);
    await undeleteItems(phone.journal, [head.id]);
    expect(await exchange(phone, tablet)).toEqual([200_00, 200_00]);
  });

  test('an order that was removed on purpose goes, and its items stay', async () => {
    const { phone, tablet } = await twoDevices();
    await deleteRecords(tablet.journal, 'orders', [order.id]);
    await editHead(phone);
    await exchange(phone, tablet);
    for (const { journal } of [phone, tablet])
      expect(journal.snapshot).toMatchObject({ orders: [], items: [{ notes: 'Chipped' }] });
  });
});
