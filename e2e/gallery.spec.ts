import type { Page } from '@playwright/test';
import {
  addItem,
  button,
  dialog,
  expectAbove,
  field,
  goBack,
  inDays,
  itemLinks,
  openTab,
  radio,
  save,
  seed,
  text,
} from './support/app';
import { expect, test } from './support/test';

/** From top to bottom and left to right, since a list reuses its cells in any order. */
const expectShown = (page: Page, names: string[]) =>
  expect
    .poll(() =>
      itemLinks(page).evaluateAll((links) =>
        links
          .map((link) => ({
            name: link.querySelector('[dir]')!.textContent,
            box: link.getBoundingClientRect(),
          }))
          .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
          .map(({ name }) => name),
      ),
    )
    .toEqual(names);

async function filterBy(page: Page, ...choices: string[]) {
  await button(page, /^Filter/).click();
  for (const name of choices) await dialog(page).getByRole('checkbox', { name, exact: true }).click();
  await button(dialog(page), 'Apply').click();
}

const priced = (name: string, totalPrice: string) => ({ name, purchase: { totalPrice } });

test('acceptance check 2: an item with no modules is owned, and is there after a restart', async ({
  page,
}) => {
  await page.goto('/');
  await addItem(page, 'Blue wig', 'Wig');
  await goBack(page);
  await expect(itemLinks(page)).toHaveText(['Blue wigOwned']);
  await page.reload();
  await expect(itemLinks(page)).toHaveText(['Blue wigOwned']);
});

test('acceptance check 6: the "at makeup" filter lists a head until it returns', async ({ page }) => {
  await seed(page, [{ name: 'Away', makeup: [{ artist: 'Ren', sentAt: inDays(-10) }] }, { name: 'Home' }]);
  await filterBy(page, 'At makeup');
  await expect(button(page, 'Filter, 1 active')).toBeVisible();
  await expectShown(page, ['Away']);
  await itemLinks(page).click();
  await button(page, 'Edit session').click();
  await field(page, 'Returned on').fill(inDays(-11));
  await button(page, 'Save').click();
  await expect(text(page, 'It cannot return before it was sent')).toBeVisible();
  await field(page, 'Returned on').fill(inDays(-1));
  await save(page, 'Away');
  await expect(text(page, /Took 9 days/)).toBeVisible();
  await goBack(page);
  await expect(text(page, 'Nothing matches')).toBeVisible();
  await button(page, 'Clear search and filters').click();
  await expectShown(page, ['Away', 'Home']);
});

test('acceptance check 7: the price sort, and the view, are kept after a restart', async ({ page }) => {
  await seed(page, [
    priced('Fifty', '50'),
    priced('Ten', '10'),
    priced('Thirty', '30'),
    priced('Hundred', '100'),
    { name: 'Gift' },
  ]);
  await button(page, 'Sort').click();
  await radio(page, 'Price').click();
  await radio(page, 'Descending').click();
  await button(page, 'Close').click();
  await button(page, 'Show as a list').click();
  await expect(text(page, '$50.00')).toBeVisible();
  await addItem(page, 'Bow', 'Clothes');
  await page.goto('/');
  await expect(text(page, '$50.00')).toBeVisible();
  await expectShown(page, ['Hundred', 'Fifty', 'Thirty', 'Ten', 'Bow', 'Gift']);
  await button(page, 'Show as a table').click();
  await expect(text(page, 'Paid / total')).toBeVisible();
});

test('acceptance check 9: a keyword finds a tag, and any script', async ({ page }) => {
  await seed(page, [
    { name: 'Wig', tags: ['Spring'] },
    { name: 'Éloïse' },
    { name: 'Весна' },
    { name: '春日娃头' },
  ]);
  for (const [query, name] of Object.entries({
    spring: 'Wig',
    eloise: 'Éloïse',
    весна: 'Весна',
    娃头: '春日娃头',
  })) {
    await page.getByRole('searchbox').fill(query);
    await expectShown(page, [name]);
  }
});

test('rows follow each other without gaps after a change of view or width', async ({ page }) => {
  await seed(
    page,
    Array.from({ length: 8 }, (_, index) => ({ name: `Wig ${index}` })),
  );
  const widestGap = () =>
    itemLinks(page).evaluateAll((links) => {
      const all = links.map((link) => link.getBoundingClientRect());
      const left = Math.min(...all.map((box) => box.left));
      const boxes = all.filter((box) => box.left === left).sort((a, b) => a.top - b.top);
      return Math.max(...boxes.slice(1).map(({ top }, index) => Math.abs(top - boxes[index]!.bottom)));
    });
  for (const [view, gap] of Object.entries({ list: 0, table: 0, grid: 12 })) {
    await button(page, `Show as a ${view}`).click();
    for (const width of [1280, 500, 820, 320]) {
      await page.setViewportSize({ width, height: 844 });
      await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn, 100))));
      await expect.poll(widestGap, `${view} at ${width} px`).toBeLessThan(gap + 2);
    }
  }
});

test('the place in a long list is kept after an item, a tab, the browser’s Back and a resize', async ({
  page,
}) => {
  await seed(
    page,
    Array.from({ length: 600 }, (_, index) => ({ name: `Wig ${index}` })),
  );
  const tile = page.getByRole('link', { name: /^Wig 100 / });
  const rowHeight = (await itemLinks(page).first().boundingBox())!.height + 12;
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 49 * rowHeight);
  await tile.click();
  await page.goBack();
  await expect(tile).toBeInViewport();
  await openTab(page, 'Waiting');
  await openTab(page, 'Gallery');
  await expect(tile).toBeInViewport();
  expect(await itemLinks(page).count()).toBeLessThan(60);
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(page.getByRole('navigation').getByRole('link', { name: 'Settings' })).toBeVisible();
  await expect(tile).toBeInViewport();
});

test('a large journal shows its tiles without the database, and a change made meanwhile is kept', async ({
  page,
  context,
}) => {
  await seed(
    page,
    Array.from({ length: 1000 }, (_, index) => ({ name: `Head ${index + 1000}` })),
  );
  await expect.poll(() => page.evaluate(() => localStorage.getItem('first-screen'))).toContain('Head 1000');
  await context.addInitScript(() => {
    if (!location.hash) return;
    const { getDirectory } = navigator.storage;
    const allowed = new Promise((allow) => addEventListener('allow', allow));
    navigator.storage.getDirectory = () => allowed.then(getDirectory.bind(navigator.storage));
  });
  await page.goto('about:blank');
  await page.goto('/#slow-disk');
  await expect(itemLinks(page).first()).toContainText('Head 1000');
  await button(page, 'Show as a list').click();
  await expect(text(page, '1,000 items')).toHaveCount(0);
  await radio(page, 'Wigs').click();
  await expect(itemLinks(page)).toHaveCount(0);
  await expect(text(page, '0 shown')).toHaveCount(0);
  await page.evaluate(() => dispatchEvent(new Event('allow')));
  await expect(text(page, '1,000 items')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('first-screen')))
    .toContain('"viewMode":"list"');
});

test('the Tab key goes through a long list in its order', async ({ page }) => {
  await seed(
    page,
    Array.from({ length: 60 }, (_, index) => ({ name: `Head ${index + 10}` })),
  );
  await itemLinks(page).first().focus();
  for (let index = 11; index < 40; index++) {
    await expect(itemLinks(page).filter({ hasText: `Head ${index}` })).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(page.locator(':focus')).toContainText(`Head ${index}`);
  }
  for (let index = 38; index > 28; index--) {
    await expect(itemLinks(page).filter({ hasText: `Head ${index}` })).toBeAttached();
    await page.keyboard.press('Shift+Tab');
    await expectAbove(radio(page, 'All'), page.locator(':focus'));
  }
  await page.getByRole('tab').first().focus();
  await expect(page.locator(':focus')).toHaveCSS('outline-offset', '-2px');
});

test('many items are changed and deleted at once, with Undo', async ({ page }) => {
  await seed(page, [{ name: 'One' }, { name: 'Two' }, { name: 'Three' }]);
  async function select(...names: string[]) {
    await button(page, 'More').click();
    await button(page, 'Select items').click();
    for (const name of names) await page.getByRole('checkbox', { name }).click();
  }
  await select('One', 'Two');
  await button(page, 'Change selected').click();
  await button(page, 'Set where they are kept').click();
  await field(page, 'Kept in').fill('Attic');
  await button(page, 'Apply').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Stop selecting').click();
  await page.getByRole('searchbox').fill('attic');
  await expectShown(page, ['One', 'Two']);
  await select();
  await button(page, 'Select all').click();
  await button(page, 'Delete selected').click();
  await button(dialog(page), 'Delete').click();
  await expect(text(page, '1 item')).toBeVisible();
  await button(page, 'Undo').click();
  await expectShown(page, ['One', 'Two']);
});
