import { act, screen } from 'expo-router/testing-library';
import { press, startApp } from '@test/render-app';
import { dayOf, daysAfter } from '@/domain/days';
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
