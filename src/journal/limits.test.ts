import { openDevice } from '@test/device';
import { newInstalment, newItem, newMakeupSession, newPurchase } from '@/domain/records';
import type { Item } from '@/domain/types';
import { byId } from './change';
import { editItems, saveItem } from './edits';

const many = <Entry>(length: number, make: (index: number) => Entry) =>
  Array.from({ length }, (_, index) => make(index));

describe.each<[string, number, (count: number) => Partial<Item>]>([
  ['tags', 100, (count) => ({ tags: many(count, String) })],
  [
    'payments',
    200,
    (count) => ({ purchase: newPurchase({ instalments: many(count, () => newInstalment('other')) }) }),
  ],
  ['makeup sessions', 200, (count) => ({ makeup: many(count, () => newMakeupSession()) })],
])('%s', (what, most, holding) => {
  const head = (count: number) => newItem({ id: 'head', name: 'Head', ...holding(count) });
  const refusal = `There is room for ${most} ${what}.`;

  it('stop at their limit, in a form and in an edit of many items', async () => {
    const { journal } = await openDevice();
    await saveItem(journal, head(most));
    await expect(saveItem(journal, head(most + 1))).rejects.toThrow(refusal);
    await expect(editItems(journal, ['head'], () => head(most + 1))).rejects.toThrow(refusal);
  });

  it('that were stored past it stay, and the item can be edited', async () => {
    const device = await openDevice();
    await device.journal.write({ items: byId([head(most + 50)]) });
    await device.restart();
    const stored = device.journal.snapshot.item('head')!;
    await saveItem(device.journal, { ...stored, name: 'Renamed' }, stored);
    expect(device.journal.snapshot.item('head')).toEqual({
      ...stored,
      name: 'Renamed',
      updatedAt: expect.any(String),
    });
    await expect(saveItem(device.journal, head(most + 51))).rejects.toThrow(refusal);
  });
});
