import type { Page } from '@playwright/test';
import {
  addModule,
  backupOf,
  button,
  dialog,
  field,
  heading,
  itemLinks,
  openSample,
  openTab,
  seed,
  text,
  upload,
} from './app';
import { guide } from './guide';
import { jpegOf } from './pictures';
import { expect } from './test';

const jsonFile = (buffer: Buffer) => ({ name: 'data.json', mimeType: 'application/json', buffer });

const LEGS: Record<string, (tools: ReturnType<typeof guide>) => Promise<void>> = {
  async 'the Gallery'({ page, stop, peek }) {
    await openSample(page);
    await stop('grid');
    await peek('sort', button(page, 'Sort'));
    await peek('filter', button(page, 'Filter'));
    await peek('more', button(page, 'More'));
    await button(page, 'Show as a list').press('Enter');
    await stop('list');
    await button(page, 'Show as a table').press('Enter');
    await stop('table');
    await button(page, 'Show as a grid').press('Enter');
    await button(page, 'More').press('Enter');
    await page.getByRole('radio', { name: 'Character', exact: true }).press('Space');
    await button(page, 'Slideshow').press('Enter');
    await button(page, 'Pause').press('Enter');
    await stop('slideshow');
    await button(page, 'Close').press('Enter');
    await stop('groups');
    await button(page, 'More').press('Enter');
    await button(page, 'Select items').press('Enter');
    await page.getByRole('checkbox').first().press('Space');
    await stop('selecting');
    await peek('bulk edits', button(page, 'Change selected'), async () => {
      await button(page, 'Add tags').press('Enter');
      await stop('bulk tags');
    });
    await peek('question', button(page, 'Delete selected'));
  },

  async items({ page, stop, peek, enter, item }) {
    await openSample(page);
    await item('Spring head', async () => {
      await peek('photo viewer', button(page, /^Spring head: photo 1/));
      await peek('mark sold', button(page, 'Mark sold'));
      await peek('share', button(page, 'Share'));
      await peek('what fits', page.getByRole('group', { name: 'What fits' }).getByRole('button').first());
      await enter('face-up brief', button(page, 'Face-up brief'));
      await enter('makeup session', button(page, 'Add session'));
    });
    await item('Autumn head', async () => {
      await peek('payment', button(page, /^Final payment/));
      await peek('amount paid', page.getByRole('checkbox', { name: 'Shipping fee paid' }));
      await peek('card charge', page.getByRole('checkbox', { name: 'Final payment paid' }));
      await peek('cancel order', button(page, 'Cancel order'));
    });
    await item('Winter sleeping head', async () => {
      await button(page, /^Back from the artist/).press('Enter');
      await expect(button(page, 'Not yet')).toBeVisible();
      await stop('balance of the makeup');
      await button(page, 'Not yet').press('Enter');
    });
    await item('Honey head');
    await item('Sage pinafore');
    await page.getByRole('tab', { name: /wish/ }).press('Space');
    await item('Cherry blossom wig', () => peek('order a wish', button(page, 'I ordered it')));
    await button(page, 'More').press('Enter');
    await button(page, 'Cancelled orders').press('Enter');
    await item('Ochre cape');
  },

  async orders({ page, stop, peek, enter, item }) {
    await openSample(page);
    await item('Stella · Wig', () =>
      enter('order', page.getByRole('link', { name: /^Stella Its share/ }), () =>
        peek('refund', button(page, 'Add refund')),
      ),
    );
    await page.goto('/order/new');
    await button(page, 'Full set').press('Enter');
    await button(page, 'New item').press('Enter');
    await stop('order editor');
    await peek('item picker', button(page, 'Existing item or wish'));
  },

  async 'foreign prices and the budget'({ page, stop, peek }) {
    await openSample(page);
    await openTab(page, 'Finance');
    await peek('budget', button(page, 'Set a monthly budget'));
    await button(page, 'Set a monthly budget').press('Enter');
    await field(page, 'For each month').fill('300');
    await button(page, 'Save').press('Enter');
    await expect(page.getByRole('dialog')).toBeHidden();
    await stop('months against the budget');
    await page.goto('/order/new');
    await field(page, 'Total price').fill('¥1280');
    await stop('yen or yuan');
    await button(page, 'Yuan').press('Enter');
    await button(page, 'More about the order').press('Enter');
    await stop('foreign price');
  },

  async 'the item editor'({ page, stop, peek }) {
    await page.goto('/item/new');
    await button(page, 'Save').press('Enter');
    await expect(page.getByRole('alert').first()).toBeVisible();
    await stop('editor with errors');
    await upload(page, button(page, 'Add photos'), await jpegOf(page, 'head.jpg'));
    await peek('photo menu', button(page, 'Photos: photo 1 of 1'));
    await peek('add module', button(page, 'Add module'));
    for (const name of ['Purchase', 'Makeup', 'Sale', 'Creation', 'Details']) await addModule(page, name);
    await field(page, 'Total price').fill('500');
    await page.getByRole('radio', { name: 'Layaway' }).press('Space');
    await button(page, /^Tags, notes and characters/).press('Enter');
    await stop('editor with every module');
    await peek('new payment', button(page, 'Add payment'));
    await peek('character picker', button(page, 'Link a character'));
  },

  async 'what was used last'({ page, stop }) {
    await openSample(page);
    await button(page, 'Add item').first().press('Enter');
    await page.getByRole('radio', { name: 'Wig' }).press('Space');
    await page.getByRole('checkbox', { name: /^Wig size/ }).press('Space');
    await stop('editor with offers');
  },

  async 'characters, waiting and finance'({ page, peek, enter, tab }) {
    await openSample(page);
    await tab('OC Album');
    await enter('character', itemLinks(page).filter({ hasText: 'Hana' }), async () => {
      await peek('part picker', button(page, 'Link items'));
      await enter('character editor', button(page, 'Edit'), () =>
        peek('trait menu', button(page, 'Move or remove').first()),
      );
    });
    await tab('Waiting');
    await tab('Finance');
    await peek('period', button(page, /^Period/));
    await enter(
      'items behind a figure',
      page.getByRole('main').locator('[tabindex="0"]', { hasText: 'Total paid' }).last(),
    );
  },

  async 'the Journal'({ page, stop, peek, enter, tab }) {
    await openSample(page);
    await tab('Journal');
    await peek('journal filter', button(page, 'Filter'));
    await peek('months', button(page, 'Go to a month'));
    await enter('entry', page.getByRole('link', { name: 'Everyone stayed up' }), () =>
      enter('entry editor', button(page, 'Edit')),
    );
    await enter('my year', button(page, 'My year'));
    await openTab(page, 'OC Album');
    await enter('character with looks', itemLinks(page).filter({ hasText: 'Pip' }), async () => {
      await enter('character card', button(page, 'Make a card'));
      await enter('look editor', button(page, 'New look'));
      await enter('story', page.getByRole('link', { name: 'Read the whole story' }));
      await button(page, /^Wear again/).press('Enter');
      await stop('look worn again');
    });
  },

  async 'a large wardrobe'({ page, peek }) {
    const dresses = Array.from({ length: 9 }, (_, index) => ({
      name: `Dress ${index}`,
      category: 'clothes',
    }));
    const parts = [{ name: 'Head' }, ...dresses];
    await seed(page, [...parts, { name: 'Wig', category: 'wig' }]);
    await page.goto('/character/new');
    await field(page, 'Name').fill('Hana');
    await button(page, 'Link items').press('Enter');
    for (const { name } of parts) await page.getByRole('checkbox', { name }).press('Space');
    await button(page, 'Done').press('Enter');
    await button(page, 'Save').press('Enter');
    await peek('all of a group', button(page, 'See all 9'));
    await peek('sizes', button(page, 'Add sizes'));
  },

  async 'settings and spreadsheets'({ page, stop, peek, enter, tab }) {
    await seed(page, [
      {
        name: 'Head',
        purchase: { totalPrice: '90' },
        instalments: [{ kind: 'final', amount: '90', dueDate: '2099-01-01' }],
      },
      { name: 'Wig' },
    ]);
    await itemLinks(page).filter({ hasText: 'Wig' }).press('Enter');
    await button(page, 'Delete').press('Enter');
    await button(dialog(page), 'Delete').press('Enter');
    await expect(button(page, 'Undo')).toBeVisible();
    await stop('toast');
    await tab('Settings');
    await peek('currency', button(page, /^Currency/));
    await enter('reminders', button(page, /^Reminders/));
    await enter('recently deleted', button(page, /^Recently deleted/));
    await enter('feedback', button(page, /^Feedback/));
    await enter('export', button(page, 'Export or print'));
    await enter('import', button(page, 'Import spreadsheet'));
    await page.goto('/import');
    await upload(page, button(page, 'Choose a file'), 'src/spreadsheet/samples/unclear-dates.tsv');
    await expect(button(page, 'Import 3 items')).toBeVisible();
    await stop('import preview');
    await peek('column', button(page, /^Cost/));
    await button(page, 'Choose another').press('Enter');
    await upload(page, button(page, 'Choose a file'), 'src/spreadsheet/samples/china-preorders.csv');
    await peek('encoding', button(page, 'Change encoding'));
    await page.goto('/item/item-1');
    await expect(button(page, 'Restore')).toBeVisible();
    await stop('deleted item');
    await page.goto('/waiting/toPay');
    await expect(itemLinks(page)).toHaveCount(1);
    await stop('a whole section of Waiting');
  },

  async backups({ page, stop, peek }) {
    await seed(page, [{ name: 'Slim body', notes: 'Left knee is loose' }, { name: 'Blue wig' }]);
    await openTab(page, 'Settings');
    await button(page, 'Back up now').press('Enter');
    await expect(text(page, /^Last backup: .*no changes since$/)).toBeVisible();
    await peek('backup menu', button(page, /2 items Manual/));
    await upload(page, button(page, /^Restore from file/), jsonFile(Buffer.from('{"schemaVersion":3}')));
    await expect(page.getByText('Update the app to restore this backup')).toBeVisible();
    await stop('failure');
    await upload(
      page,
      button(page, /^Restore from file/),
      backupOf([{ name: 'Slim body', notes: 'Restrung in May' }, { name: 'Blue wig' }, { name: 'Boots' }]),
    );
    await expect(heading(page, 'Restore this backup?')).toBeVisible();
    await stop('restore');
    await button(dialog(page), 'Merge').press('Enter');
    await expect(button(page, /^Decide/)).toBeVisible();
    await stop('merge');
    await button(page, /^Decide/).press('Enter');
    await dialog(page).getByRole('radio').first().press('Space');
    await stop('conflict');
  },

  async 'an empty journal, and notices'({ page, stop, tab }) {
    await page.goto('/');
    for (const name of ['Gallery', 'Waiting', 'OC Album', 'Finance']) await tab(name);
    for (const [address, title] of [
      ['/add-from-photos', 'Add from photos'],
      ['/nowhere', 'This is not in your journal'],
    ] as const) {
      await page.goto(address);
      await expect(heading(page, title)).toBeVisible();
      await stop(title);
    }
    await page.goto('/add-from-photos');
    await page.getByRole('radio', { name: 'Wig' }).press('Space');
    await upload(page, button(page, 'Choose photos'), await jpegOf(page, 'wig.jpg'));
    await expect(field(page, 'Name')).toBeVisible();
    await stop('naming a photo');
    const second = await page.context().newPage();
    await second.goto('/');
    await button(second, 'Use it here').press('Enter');
    await expect(heading(page, 'The journal is open in another tab')).toBeVisible();
    await page.bringToFront();
    await stop('open in another tab');
  },
};

/**
 * The screens and dialogs, in legs that each start from an empty journal. What takes a second device,
 * a new version or a refused permission is inspected by the test that sets it up.
 */
export const TOUR = Object.entries(LEGS).map(([name, leg]) => ({
  name,
  walk: (page: Page) => leg(guide(page)),
}));
