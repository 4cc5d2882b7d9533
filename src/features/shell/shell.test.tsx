import { sql } from 'kysely';
import { screen } from 'expo-router/testing-library';
import { expectLogged } from '@test/log';
import { press, quitApp, startApp } from '@test/render-app';
import { useSession } from '@/state/services';

it('shows every tab of the sample collection, and leaves no trace of it', async () => {
  const journal = await startApp();
  await press('Try a sample collection');
  await screen.findByRole('link', { name: /Spring head/ });
  for (const [tab, words] of [
    ['Journal', 'Navy winter coat arrived'],
    ['Waiting', 'Garden cottage'],
    ['OC Album', 'Hana'],
    ['Finance', 'Total spent'],
    ['Settings', 'Recently deleted'],
  ] as const) {
    await press(tab, 'link');
    expect(await screen.findAllByText(words)).not.toEqual([]);
  }
  await press('Leave the sample');
  expect([useSession.getState().sample, journal.snapshot.items, journal.snapshot.characters]).toEqual([
    null,
    [],
    [],
  ]);
});

it('explains a journal that a newer app wrote', async () => {
  expectLogged('opening the journal');
  const journal = await startApp();
  await sql`pragma user_version = 99`.execute(journal.database);
  await quitApp();
  await startApp();
  expect(screen.getByText('Update the app to open this journal')).toBeOnTheScreen();
});
