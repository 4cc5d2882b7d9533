import {
  addModule,
  button,
  dialog,
  field,
  heading,
  itemLinks,
  openSample,
  openTab,
  radio,
  seed,
  upload,
} from './support/app';
import { inspect, violationsOn } from './support/inspect';
import { raiseSchemaVersion } from './support/database-file';
import { expect, test } from './support/test';
import { TOUR } from './support/tour';

for (const { name, walk } of TOUR) {
  test(`by keyboard, with no axe violation and nothing cut off: ${name}`, ({ page }) => {
    test.slow();
    return walk(page);
  });
}

test('the notices of a crash and of a journal that cannot be opened', async ({ page, faults }) => {
  await seed(page, [{ name: 'Head', purchase: { orderDate: '2026-01-05' } }]);
  await page.evaluate(() => Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', { value: null }));
  await itemLinks(page).click();
  await expect(heading(page, 'Something went wrong on this screen')).toBeVisible();
  await inspect('crash', page);
  // The inspection ends in the dark.
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(27, 22, 25)');
  await page.addInitScript(() => Object.defineProperty(navigator, 'locks', { value: undefined }));
  await page.goto('/');
  await expect(heading(page, 'The journal could not be opened')).toBeVisible();
  await inspect('not opened', page);
  expect(faults.splice(0)).not.toEqual([]);
});

test('the notice of a journal that a newer app saved', async ({ page }) => {
  await page.goto('/');
  await expect(heading(page, 'No items yet')).toBeVisible();
  // A page of the same origin that leaves the database's file free.
  await page.route('/blank', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await page.goto('/blank');
  await expect(() => page.evaluate(raiseSchemaVersion)).toPass();
  await page.goto('/');
  await expect(heading(page, 'Update the app to open this journal')).toBeVisible();
  await inspect('newer journal', page);
});

test('on a wide screen Tab passes every control with a visible ring, and axe finds nothing', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openSample(page);
  await itemLinks(page).filter({ hasText: 'Autumn head' }).click();
  await expect(page.getByRole('main')).toBeFocused();
  for (const control of await page.getByRole('main').locator('[tabindex="0"]').all()) {
    await page.keyboard.press('Tab');
    await expect(control).toBeFocused();
    await expect(control).toHaveCSS('outline', 'rgb(166, 61, 98) solid 2px');
  }
  expect(await violationsOn(page)).toEqual([]);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByRole('link', { name: 'Finance' }).press('Enter');
  await expect(page.getByRole('main').filter({ has: heading(page, 'Finance') })).toBeFocused();
  expect(await violationsOn(page)).toEqual([]);
});

test('/ searches and n opens a new item, but not while typing or under a dialog', async ({ page }) => {
  await openSample(page);
  await button(page, 'Sort').press('Enter');
  await expect(button(dialog(page), 'Close')).toBeFocused();
  await page.keyboard.press('n');
  await page.keyboard.press('Shift+Tab');
  await expect(radio(dialog(page), 'Descending')).toBeFocused();
  await page.keyboard.press('Escape');
  await page.keyboard.type('/navy');
  await expect(page.getByRole('searchbox')).toHaveValue('navy');
  await page.keyboard.press('Tab');
  await page.keyboard.press('n');
  await expect(field(page, 'Name')).toHaveValue('');
});

test('arrow keys choose among chips, radio rows and tabs, and go round', async ({ page }) => {
  await page.goto('/');
  await radio(page, 'All').focus();
  for (const [key, name] of [
    ['ArrowRight', 'Heads'],
    ['Control+ArrowRight', 'Heads'],
    ['End', 'DIY kits'],
    ['ArrowDown', 'All'],
    ['ArrowLeft', 'DIY kits'],
    ['Home', 'All'],
  ] as const) {
    await page.keyboard.press(key);
    await expect(radio(page, name)).toBeChecked();
    await expect(radio(page, name)).toBeFocused();
    await expect(radio(page, name)).toBeInViewport();
  }
  await page.getByRole('tab', { selected: true }).press('ArrowRight');
  await expect(page.getByRole('tab', { name: 'Wishlist', selected: true })).toBeFocused();
  await button(page, 'Sort').press('Enter');
  await radio(page, 'Last updated').press('ArrowUp');
  await expect(radio(page, 'Price')).toBeChecked();
});

test('where a choice rewrites a form or closes its sheet, arrows move and Space chooses', async ({
  page,
}) => {
  await page.goto('/item/new');
  await addModule(page, 'Purchase');
  await radio(page, 'Paid in full').press('ArrowRight');
  await expect(radio(page, 'Preorder')).toBeFocused();
  await expect(radio(page, 'Preorder')).not.toBeChecked();
  await page.keyboard.press('Space');
  await expect(radio(page, 'Preorder')).toBeChecked();
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();

  await button(page, 'Import spreadsheet').click();
  await upload(page, button(page, 'Choose a file'), 'src/spreadsheet/samples/unclear-dates.tsv');
  await button(page, /^Cost/).click();
  await expect(radio(page, 'Notes')).toBeAttached();
  await radio(page, 'Keep in the notes').focus();
  for (const key of ['End', 'ArrowDown', 'ArrowDown', 'Space']) await page.keyboard.press(key);
  await expect(button(page, /^Cost → Leave out/)).toBeVisible();
});

test('with reduced motion nothing glides, grows or spins', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.setViewportSize({ width: 1280, height: 800 });
  await openSample(page);
  await itemLinks(page).filter({ hasText: 'Spring head' }).click();
  const second = button(page, 'Spring head: photo 2 of 2');
  const place = await button(page, 'Spring head: photo 1 of 2').boundingBox();
  const firstMove = await second.evaluateHandle((photo) => ({
    x: new Promise<number>((resolve) =>
      addEventListener('scroll', () => resolve(photo.getBoundingClientRect().x), { capture: true }),
    ),
  }));
  await button(page, 'Next photo').click();
  expect(Math.abs((await firstMove.evaluate(({ x }) => x)) - place!.x)).toBeLessThan(2);

  await openTab(page, 'Finance');
  const drawings = await page
    .getByTestId('bars')
    .locator('svg')
    .evaluate(async (chart) => {
      const seen = new Set<string>();
      for (let frame = 0; frame < 10; frame++) {
        await new Promise(requestAnimationFrame);
        seen.add(chart.innerHTML);
      }
      return { different: seen.size, running: document.getAnimations().length };
    });
  expect(drawings).toEqual({ different: 1, running: 0 });
});

test('every status is said in words as well as in colour', async ({ page }) => {
  await openSample(page);
  await button(page, 'Show as a list').click();
  for (const [name, status] of [
    ['Spring head', 'Owned'],
    ['Winter sleeping head', 'At makeup'],
    ['Rose tea dress', 'Awaiting delivery'],
    ['Garden cottage', 'Awaiting paymentOverdue'],
    ['Honey head', 'Sold'],
  ] as const) {
    await page.getByRole('searchbox').fill(name);
    await expect(itemLinks(page).filter({ hasText: name })).toContainText(status);
  }
  await openTab(page, 'Waiting');
  await expect(itemLinks(page).filter({ hasText: 'Garden cottage' }).first()).toContainText('2 days late');
  await expect(itemLinks(page).filter({ hasText: 'Autumn head' }).first()).toContainText('Due in 5 days');
});
