import { act, screen } from 'expo-router/testing-library';
import { press, startApp } from '@test/render-app';
import { dayOf, daysAfter } from '@/domain/days';
import { totalsOf } from '@/domain/finance/figures';
import { statusOf } from '@/domain/items/status';
import { newInstalment, newItem, newPurchase } from '@/domain/records';
import { saveItem } from '@/journal/edits';

test('an overdue payment leads from the Gallery to Waiting, where the order is seen home', async () => {
  const today = dayOf(new Date());
  const journal = await startApp();
  const purchase = newPurchase({
    totalPrice: 200_00,
    orderDate: daysAfter(today, -41),
    instalments: [newInstalment('final', { amount: 200_00, dueDate: daysAfter(today, -2) })],
  });
  await act(() => saveItem(journal, newItem({ name: 'Spring head', purchase })));

  await press('1 payment overdue', 'link');
  await screen.findByText(/^2 days late/);
  await press('Paid: Final payment for Spring head');
  await screen.findByText('Waiting 41 days');
  await press('Arrived: Spring head');
  await screen.findByText('Nothing to wait for');
  expect(journal.snapshot.items[0]!.purchase).toMatchObject({
    deliveredAt: today,
    instalments: [{ paidAt: today }],
  });
});

test('a blank shipping fee that outlived the delivery goes in one tap, in Waiting or on the item', async () => {
  const journal = await startApp('/waiting');
  const purchase = newPurchase({
    totalPrice: 200_00,
    deliveredAt: '2025-05-01',
    instalments: [
      newInstalment('final', { amount: 200_00, paidAt: '2025-04-01' }),
      newInstalment('shipping', { addedToTotal: true }),
    ],
  });
  for (const name of ['Head', 'Body']) await act(() => saveItem(journal, newItem({ name, purchase })));
  expect(journal.snapshot.items.map(statusOf)).toEqual(['awaiting_payment', 'awaiting_payment']);
  await press('No fee for shipping Head');
  await press(/^Body/, 'link');
  await press('It came with no shipping fee');
  await screen.findByText('Payment removed');
  expect(journal.snapshot.items.map(statusOf)).toEqual(['owned', 'owned']);
  expect(totalsOf(journal.snapshot.items)).toMatchObject({ spent: 400_00, paid: 400_00, unknownCosts: 0 });
});
