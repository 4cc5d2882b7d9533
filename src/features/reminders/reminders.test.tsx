import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { system } from '@test/doubles/expo-notifications';
import { pickDay, press, quitApp, startApp, type } from '@test/render-app';
import { dayOf, daysAfter, momentOf } from '@/domain/days';
import { newItem } from '@/domain/records';
import { saveItem } from '@/journal/edits';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

beforeEach(system.reset);

const today = dayOf(new Date());
const pending = () => [...system.pending.values()];
const settle = () => act(() => new Promise((resume) => setTimeout(resume, 400)));

async function addPreorder() {
  act(() => router.push('/item/new?category=head'));
  await type('Name', 'Spring head');
  await press('Add module');
  await press(/^Purchase/);
  await type('Total price', '300');
  await press('Preorder', 'radio');
  await type('Deposit', '100');
  await pickDay('Final payment due', daysAfter(today, 5));
  await press('Save');
  await screen.findByRole('heading', { name: 'Spring head' });
}

it('acceptance check 4: one reminder three days before at 09:00, gone once paid', async () => {
  await startApp();
  await addPreorder();
  await waitFor(() =>
    expect(pending()).toMatchObject([
      {
        content: { body: 'Final payment for Spring head: 200.00 due in 3 days' },
        trigger: { date: momentOf(daysAfter(today, 2), '09:00') },
      },
    ]),
  );
  await press('Final payment paid', 'checkbox');
  await waitFor(() => expect(pending()).toEqual([]));
});

it('acceptance check 5: none while final payments are off', async () => {
  await startApp('/reminders');
  await press('Final payment', 'switch');
  await addPreorder();
  await settle();
  expect(pending()).toEqual([]);
  act(() => router.push('/reminders'));
  await press('Final payment', 'switch');
  await waitFor(() => expect(pending()).toHaveLength(1));
});

it('acceptance check 11: a denied permission shows the way to the system settings', async () => {
  system.answer = 'deny';
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await startApp();
  await addPreorder();
  await waitFor(() => expect(system.questions).toBe(1));
  act(() => router.push('/reminders'));
  await press('Open system settings');
  expect([openSettings.mock.calls.length, pending()]).toEqual([1, []]);
});

it('opens the item on a tap, also from a cold start, and copes with one that is gone', async () => {
  const journal = await startApp();
  await act(() => saveItem(journal, newItem({ id: 'head', name: 'Spring head' })));
  await quitApp();
  system.tap({ content: { data: { itemId: 'head' } } });
  await startApp();
  expect(await screen.findByRole('heading', { name: 'Spring head' })).toBeOnTheScreen();
  expect(system.lastResponse).toBeNull();
  act(() => system.tap({ content: { data: { itemId: 'purged' } } }));
  await press('Back to the Gallery');
  expect(await screen.findByRole('heading', { name: 'Gallery' })).toBeOnTheScreen();
});

it('hands the reminders to the calendar', async () => {
  await startApp();
  await addPreorder();
  act(() => router.push('/reminders'));
  await press('Add to calendar');
  const uri = await waitFor(() =>
    Platform.OS === 'ios'
      ? jest.mocked(shareAsync).mock.calls[0]![0]
      : jest.mocked(startActivityAsync).mock.calls[0]![1]!.data!,
  );
  expect(uri).toMatch(Platform.OS === 'ios' ? /^file:.+\.ics$/ : /^content:.+\.ics$/);
  expect(await new File(uri).text()).toContain('SUMMARY:Final payment for Spring head');
});
