import { screen } from '@testing-library/react-native';
import { figuresOf } from '@/domain/finance/figures';
import { press, startApp, type } from '@test/render-app';

test('a layaway is planned, paid, given a fee and cancelled on a phone', async () => {
  const journal = await startApp('/item/new');
  await type('Name', 'Winter head');
  await press('Head', 'radio');
  await press('Add module');
  await press(/^Purchase/);
  await press('Layaway', 'radio');
  await type('Total price', '500');
  await press('Save');
  await screen.findByText('$166.68 of $500.00');

  await press('Payment 2 of 3 paid', 'checkbox');
  await screen.findByText('$333.34 of $500.00');
  await press('Add payment');
  await type('Amount', '14,99');
  await press('Save');
  await screen.findByText('$333.34 of $514.99');

  await press('Cancel order');
  await type('Refund', '300');
  await press('Yes, cancel it');
  await screen.findByText('Kept by the shop');
  expect(figuresOf(journal.snapshot.items[0]!)).toMatchObject({ spent: 33_34, paid: 33_34, outstanding: 0 });
});
