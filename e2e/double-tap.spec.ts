import { readFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import {
  addModule,
  backupOf,
  button,
  dialog,
  download,
  field,
  goBack,
  heading,
  inDays,
  itemLinks,
  openTab,
  radio,
  save,
  seed,
  text,
  upload,
} from './support/app';
import { jpegOf } from './support/pictures';
import { expect, test } from './support/test';

type Tap = (place: { x: number; y: number }, count: 1 | 2) => Promise<unknown>;

const HANDS: Record<string, (page: Page) => Promise<Tap>> = {
  mouse:
    async ({ mouse }) =>
    async ({ x, y }, clickCount) => {
      await mouse.move(x, y);
      await mouse.down({ clickCount });
      await mouse.up({ clickCount });
    },
  // The touches carry their own times, so that the second is prompt however slow the machine is.
  async finger(page) {
    const browser = await page.context().newCDPSession(page);
    let timestamp = 0;
    return async ({ x, y }, count) => {
      timestamp = count === 1 ? Math.max(Date.now() / 1000, timestamp + 1) : timestamp + 0.15;
      const touchPoints = [{ x: x + count * 2, y }];
      await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
      await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
    };
  },
};

// Long enough for a second effect to show.
const SETTLE_MS = 200;

/** The second tap comes once the first one's `effect` shows, so it lands on whatever is there by then. */
function doubleTapper(page: Page, tap: Tap) {
  return async (control: Locator, effect: Locator) => {
    await control.click({ trial: true });
    const { x, y, width, height } = (await control.boundingBox())!;
    const place = { x: x + width / 2, y: y + height / 2 };
    await tap(place, 1);
    await expect(effect).toBeVisible();
    await page.waitForTimeout(SETTLE_MS);
    await tap(place, 2);
    await page.waitForTimeout(SETTLE_MS);
    await expect(effect).toBeVisible();
  };
}

const ordered = (name: string, dueIn: number) => ({
  name,
  purchase: { totalPrice: '100.00', orderDate: inDays(-30) },
  instalments: [{ kind: 'final', amount: '100.00', dueDate: inDays(dueIn) }],
});

for (const [hand, handOn] of Object.entries(HANDS)) {
  test.describe(`a double tap by ${hand}`, () => {
    test.use({ hasTouch: hand === 'finger' });

    test('adds, saves, edits, duplicates and deletes once', async ({ page }) => {
      const twice = doubleTapper(page, await handOn(page));
      const sheet = (title: string) => page.getByRole('dialog', { name: title });
      await seed(page, [{ name: 'Old head' }]);
      await twice(button(page, 'Add item'), heading(page, 'New item'));
      await field(page, 'Name').fill('First');
      await radio(page, 'Wig').click();
      await twice(button(page, 'Save and add another'), text(page, '“First” saved'));
      await expect(page.getByRole('alert')).toHaveCount(0);
      await field(page, 'Name').fill('Second');
      await twice(button(page, 'Save'), heading(page, 'Second'));
      await twice(button(page, 'Edit'), heading(page, 'Edit item'));
      await twice(button(page, 'Add module'), sheet('Add module'));
      await button(dialog(page), /^Purchase/).click();
      await twice(button(page, 'Save'), heading(page, 'Second'));
      await twice(button(page, 'Mark sold'), dialog(page));
      await twice(dialog(page).getByRole('button').last(), text(page, 'Sold').first());
      await twice(button(page, 'Duplicate'), heading(page, 'New item'));
      await twice(button(page, 'Cancel'), heading(page, 'Second'));
      await twice(button(page, 'Delete'), dialog(page));
      await twice(button(dialog(page), 'Delete'), heading(page, 'Gallery'));
      await twice(button(page, 'Undo'), itemLinks(page).filter({ hasText: 'Second' }));
      await expect(itemLinks(page)).toHaveCount(3);
      await openTab(page, 'OC Album');
      await twice(button(page, 'New character'), heading(page, 'New character'));
      await field(page, 'Name').fill('Luna');
      await twice(button(page, 'Save'), heading(page, 'Luna'));
      await twice(button(page, 'Back'), heading(page, 'OC Album'));
      await expect(itemLinks(page)).toHaveCount(1);
    });

    test('pays, receives and restores one, not also the next', async ({ page }) => {
      const twice = doubleTapper(page, await handOn(page));
      await seed(page, [ordered('A', 1), ordered('B', 2), ordered('C', 3)]);
      await openTab(page, 'Waiting');
      await twice(button(page, 'Paid: Final payment for A'), text(page, 'Final payment for “A” paid'));
      await expect(button(page, /^Paid: .*/)).toHaveCount(2);
      await page.goto('/item/item-1');
      await twice(
        page.getByRole('checkbox', { name: 'Final payment paid' }),
        text(page, 'Final payment for “B” paid'),
      );
      await page.goto('/waiting');
      await twice(button(page, 'Arrived: A'), text(page, '“A” has arrived'));
      await expect(button(page, 'Arrived: B')).toBeVisible();
      for (const id of ['item-0', 'item-1']) {
        await page.goto(`/item/${id}`);
        await button(page, 'Delete').click();
        await button(dialog(page), 'Delete').click();
        await expect(heading(page, 'Gallery')).toBeVisible();
      }
      await page.goto('/deleted');
      await twice(button(page, 'Restore B'), text(page, '“B” restored'));
      await expect(button(page, 'Restore A')).toBeVisible();
      await goBack(page);
      await openTab(page, 'Settings');
      const backups = button(page, /2 items Manual/);
      await twice(button(page, 'Back up now'), backups);
    });

    test('orders, pays and receives once, and writes one entry and one look', async ({ page }) => {
      const twice = doubleTapper(page, await handOn(page));
      await seed(page, [{ name: 'Old head' }]);
      await button(page, 'More').click();
      await twice(button(page, 'Add order'), heading(page, 'New order'));
      await field(page, 'Name of the order').fill('Luna');
      await twice(button(page, 'Full set'), button(page, 'Remove Luna · Wig from the order'));
      await field(page, 'Total price').fill('900');
      await radio(page, 'Layaway').click();
      await twice(button(page, 'Save'), heading(page, 'Luna'));
      await twice(button(page, 'Arrived: Luna · Wig'), text(page, '“Luna · Wig” has arrived'));
      await expect(button(page, /^Arrived: Luna · /)).toHaveCount(3);
      await page.goto('/waiting');
      await twice(
        button(page, 'Paid: Payment 2 of 3 for Luna'),
        text(page, 'Payment 2 of 3 for “Luna” paid'),
      );
      await button(page, 'Paid: Payment 3 of 3 for Luna').click();
      await twice(button(page, 'Arrived: Luna'), text(page, '“Luna” has arrived'));
      await button(page, 'Add the first photos').click();
      await field(page, 'Words').fill('Home at last');
      await twice(button(page, 'Save'), button(page, 'Delete entry'));

      await page.goto('/character/new');
      await field(page, 'Name').fill('Pip');
      await save(page, 'Pip');
      for (const piece of ['Luna · Wig', 'Luna · Shoes']) {
        await button(page, 'New look').click();
        await page.getByRole('checkbox', { name: piece }).click();
        await twice(button(page, 'Save'), heading(page, 'Pip'));
      }
      await twice(button(page, /^Wear again/), text(page, 'Pip wears this look again'));
      await page.goto('/settings');
      const { items, orders, entries } = JSON.parse(
        readFileSync(await download(page, button(page, /^Export JSON/)), 'utf8'),
      );
      expect([items.length, orders.length, entries.length]).toEqual([6, 1, 4]);
    });

    test('imports and merges once', async ({ page }) => {
      const twice = doubleTapper(page, await handOn(page));
      await page.goto('/import');
      await field(page, 'Cells').fill('Name\tType\nMoss\thead\nJade\teyes');
      await twice(button(page, 'Preview'), button(page, 'Import 2 items'));
      await twice(button(page, 'Import 2 items'), heading(page, 'Gallery'));
      await expect(itemLinks(page)).toHaveCount(2);
      await openTab(page, 'Settings');
      await upload(page, button(page, /^Restore from file/), backupOf([{ name: 'Fern' }]));
      await twice(button(dialog(page), 'Merge'), page.getByRole('heading', { name: /^Changes from/ }));
      await twice(button(dialog(page), 'Merge'), text(page, /^Changes from .+ merged$/));
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await openTab(page, 'Gallery');
      await expect(itemLinks(page)).toHaveCount(3);
    });

    test('skips no photo, while a stepper counts both taps', async ({ page }) => {
      const twice = doubleTapper(page, await handOn(page));
      await page.goto('/add-from-photos');
      const photo = await jpegOf(page, 'wig.jpg');
      await upload(page, button(page, 'Choose photos'), [photo, photo, photo, photo]);
      await field(page, 'Name').fill('Blue wig');
      await twice(button(page, 'Next'), text(page, 'Item 2 of 4'));
      await expect(page.getByRole('alert')).toHaveCount(0);
      await twice(button(page, 'Name it later'), text(page, 'Item 3 of 4'));
      await goBack(page);
      await button(page, 'Add item').click();
      await addModule(page, 'Purchase');
      await radio(page, 'Layaway').click();
      const payments = page.getByRole('list', { name: 'Payments' }).getByRole('listitem');
      await twice(button(page, 'More payments'), payments.nth(3));
      await expect(payments).toHaveCount(5);
    });
  });
}
