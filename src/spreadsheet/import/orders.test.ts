import { totalsOf } from '@/domain/finance/figures';
import { priceOf } from '@/domain/items/price';
import { statusOf } from '@/domain/items/status';
import type { Journal } from '@/journal/journal';
import { openBackedUpDevice, plainFolder } from '@test/backups';
import { openDevice } from '@test/device';
import { backupOf, mergeFrom } from '@test/merging';
import { importInto, preview } from '@test/spreadsheets';

const AS_ONE = { answers: { orders: 'order' } };

// The columns and two rows of one order, then its total, what is still owed, and the two shares.
test.each<[string, string, string, number[]]>([
  ['Price', '200', '100', [300, 0, 200, 100]],
  ['Price,Shipping', '200,30', '100,', [330, 0, 220, 110]],
  ['Price,Shipping,Order total', '200,30,330', '100,30,330', [330, 0, 220, 110]],
  ['Price,Shipping,Total', '100,10,110', '100,10,110', [220, 0, 110, 110]],
  ['Total', '300', '', [300, 0, 150, 150]],
  ['Price,Deposit,Due', '200,50,2027-05-01', '100,25,', [300, 225, 200, 100]],
])('%s: %s and %s', async (header, first, second, figures) => {
  const file = `Name,Shop,Order no,${header}\nLuna head,Lantern,A1,${first}\nBob wig,lantern,A1,${second}`;
  expect((await preview(file)).asked).toEqual(['orders']);
  const { items, orders } = await preview(file, AS_ONE);
  const { spent, outstanding } = totalsOf(items);
  expect([orders.length, items.map(({ notes }) => notes)]).toEqual([1, ['', '']]);
  expect([spent, outstanding, ...items.map(priceOf)].map((cents) => cents! / 100)).toEqual(figures);
});

test('a shop’s export names an order on its first line only', async () => {
  const { items, asked, problems } = await preview(
    '订单号,订单状态,商品名称,商品金额,实付金额,运费\n330,交易成功,BJD 假发 四分,68,158,10\n,,BJD 眼珠,80,,\n331,交易关闭,汉服,300,300,0',
  );
  expect([asked, problems, totalsOf(items).spent, items.slice(0, 2).map(statusOf)]).toEqual([
    [],
    [],
    158_00,
    ['owned', 'owned'],
  ]);
});

const listOf = (head: string, wig: string) =>
  `Name,Shop,Order no,Price,Deposit,Status\nLuna head,Lantern,A1,200,50,${head}\nBob wig,Lantern,A1,100,25,${wig}`;

test('rows stay apart where she says so, or where one is cancelled', async () => {
  expect((await preview(listOf('Ordered', 'Ordered'), { answers: { orders: 'apart' } })).orders).toEqual([]);
  expect(await preview(listOf('Ordered', 'Cancelled'))).toMatchObject({ orders: [], asked: [] });
});

const stateOf = ({ snapshot: { items, orders } }: Journal) => {
  const { spent, paid } = totalsOf(items);
  return `${orders.length}: ${paid / 100}/${spent / 100} ${items.map(statusOf).join()}`;
};

test('an order follows its list, and is never counted twice', async () => {
  const { journal } = await openDevice();
  await importInto(journal, listOf('Ordered', 'Ordered'), AS_ONE);
  expect(await preview(listOf('Ordered', 'Ordered'), journal.snapshot)).toMatchObject({
    added: [],
    changed: [],
    orders: [],
  });
  await importInto(journal, listOf('Ordered', 'Ordered').replace(/\nBob.*/, ''));
  expect(stateOf(journal)).toBe('1: 75/300 awaiting_payment,awaiting_payment');
  await importInto(journal, listOf('Shipped', 'Arrived'));
  expect(stateOf(journal)).toBe('1: 300/300 awaiting_delivery,owned');
});

test('two devices make the same order', async () => {
  const [phone, tablet] = [
    await openBackedUpDevice('Phone', null),
    await openBackedUpDevice('Tablet', plainFolder()),
  ];
  for (const { journal } of [phone, tablet]) await importInto(journal, listOf('Ordered', 'Ordered'), AS_ONE);
  await mergeFrom(phone.journal, await backupOf(tablet));
  expect(stateOf(phone.journal)).toBe('1: 75/300 awaiting_payment,awaiting_payment');
});
