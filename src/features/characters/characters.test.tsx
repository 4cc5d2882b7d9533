import { act, screen } from 'expo-router/testing-library';
import { newDetails, newItem, newPurchase } from '@/domain/records';
import { byId } from '@/journal/change';
import { press, startApp, type } from '../../../test/render-app';

test('a character goes from the empty album to its own page, and back to the album', async () => {
  const journal = await startApp('/characters');
  const head = newItem({
    name: 'Spring head',
    details: newDetails({ headGirth: '18.5 cm' }),
    purchase: newPurchase({ totalPrice: 300_00, manualStatus: 'paid' }),
  });
  const wig = newItem({ name: 'Blue wig', category: 'wig', details: newDetails({ wigSize: '7-8' }) });
  await act(() => journal.write({ items: byId([head, wig]) }));

  await press('New character');
  await type('Name', 'Aria');
  await press('Link items');
  await press(/Spring head/, 'checkbox');
  await press('Done');
  await press('Save');

  expect(await screen.findByText('7–8 in wig, 18.5 cm head')).toBeOnTheScreen();
  expect(screen.getByText('$300.00')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'On order' })).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByRole('link', { name: 'Aria' })).toHaveTextContent(/1 part/);
});
