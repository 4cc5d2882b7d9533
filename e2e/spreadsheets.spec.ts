import { readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import {
  button,
  dialog,
  download,
  field,
  itemLinks,
  addItem,
  goBack,
  openSample,
  openTab,
  radio,
  text,
  upload,
} from './support/app';
import { jpegOf } from './support/pictures';
import { expect, test } from './support/test';

const choose = (page: Page, name: string) =>
  upload(page, button(page, 'Choose a file'), `src/spreadsheet/samples/${name}`);

test('a clean list comes in with one press, goes out, and is not added twice', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Import spreadsheet').click();
  await choose(page, 'plain.csv');
  await expect(text(page, '$1,562.50')).toBeVisible();
  await button(page, 'Import 4 items').click();
  await expect(itemLinks(page)).toHaveCount(4);

  await page.goto('/export');
  const buffer = readFileSync(await download(page, button(page, 'Export spreadsheet')));
  expect(buffer.toString()).toContain('Chloé wig,Wig,Owned,Thread & Curl,24.50,USD');
  await page.goto('/import');
  await upload(page, button(page, 'Choose a file'), { name: 'back.csv', mimeType: 'text/csv', buffer });
  await expect(text(page, /^4 rows are in your journal already/)).toBeVisible();
});

test('a workbook comes in with its tabs and pictures, is updated later, and is undone', async ({ page }) => {
  await page.goto('/import');
  await choose(page, 'tabs.xlsx');
  await button(page, 'Leave out Aster').click();
  await expect(button(page, 'Import 4 items')).toBeVisible();
  await button(page, 'Import as an item: Wishlist, row 2').click();
  await button(page, 'Import 5 items').click();
  const photo = itemLinks(page).filter({ hasText: 'Moss' }).locator('img');
  await expect(photo).toHaveAttribute('src', /^blob:/);

  await page.goto('/import');
  await field(page, 'Cells').fill(
    'Name\tType\tPrice\tDeposit\tStatus\nMoss\thead\t200\t100\tArrived\nJade\teyes\t18',
  );
  await button(page, 'Preview').click();
  await expect(page.getByRole('checkbox', { name: /^Moss/ })).toBeChecked();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await button(page, 'Import 1 and update 1').click();
  await expect(itemLinks(page)).toHaveCount(5);

  await page.goto('/export');
  await radio(page, 'XLSX, with tabs').click();
  const buffer = readFileSync(await download(page, button(page, 'Export spreadsheet')));
  await page.goto('/import');
  await upload(page, button(page, 'Choose a file'), {
    name: 'back.xlsx',
    mimeType: 'application/zip',
    buffer,
  });
  await expect(text(page, /^6 rows are in your journal already/)).toBeVisible();

  await button(page, 'Choose another').click();
  await button(page, 'Undo import').click();
  await button(dialog(page), 'Undo').click();
  await expect(text(page, 'Imported “tabs.xlsx”')).toBeVisible();
});

test('questions come first, and Undo takes the import back', async ({ page }) => {
  await page.goto('/import');
  await choose(page, 'unclear-dates.tsv');
  await expect(button(page, 'Import 3 items')).toBeDisabled();
  await expect(text(page, 'Row 4, Cost: “about 40”')).toBeVisible();
  await page.getByRole('radio', { name: /^Day first/ }).click();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await button(page, 'Import 3 items').click();
  await expect(itemLinks(page)).toHaveCount(3);
  await button(page, 'Undo').click();
  await expect(text(page, 'No items yet')).toBeVisible();
});

test('the encoding and the currency can be changed', async ({ page }) => {
  await page.goto('/import');
  await choose(page, 'china-preorders.csv');
  for (const [encoding, isLegible] of [
    ['Western European · windows-1252', false],
    ['Simplified Chinese · GB18030', true],
  ] as const) {
    await button(page, 'Change encoding').click();
    await radio(dialog(page), encoding).click();
    await expect(text(page, '春日娃头').first()).toBeVisible({ visible: isLegible });
  }
  await button(page, 'Switch my journal to CNY').click();
  await expect(text(page, 'CN¥2,045.00')).toBeVisible();
  await expect(button(page, 'Import 3 items')).toBeEnabled();
});

test('pasted cells, with a match changed', async ({ page }) => {
  await page.goto('/import');
  await field(page, 'Cells').fill('Name\tType\tOuch\nBob\twig\t25');
  await button(page, 'Preview').click();
  await button(page, /^Ouch/).click();
  await radio(dialog(page), 'Price before shipping').click();
  await expect(text(page, '$25.00').first()).toBeVisible();
});

test('“Hide prices” masks the figures that the preview quotes, and not its dates', async ({ page }) => {
  await page.goto('/');
  await addItem(page, 'Moth', 'Head');
  await goBack(page);
  await button(page, 'More').click();
  await page.getByRole('switch', { name: /^Hide prices/ }).click();
  await expect(page.getByRole('switch', { name: /^Hide prices/ })).toBeChecked();
  await page.goto('/import');
  await field(page, 'Cells').fill(
    'Name;Type;Price;Deposit;Date\nBob;wig;7.777;77,77;2026-03-04\nAsh;wig;7.777,77;77 each\nTotal;;777',
  );
  await button(page, 'Preview').click();
  await expect(text(page, 'Total · •••')).toBeVisible();
  const shown = await page.getByRole('main').last().ariaSnapshot();
  expect(shown).toMatch(/“••• each”[^]*2026-03-04/);
  expect(shown).not.toContain('77');
});

test('the inventory is printed with its photos, for the Gallery’s filter', async ({ page }) => {
  await page.goto('/');
  await addItem(page, 'Luna', 'Head');
  await goBack(page);
  await addItem(page, 'Bob', 'Wig', async () => {
    await upload(
      page,
      button(page, 'Add photos'),
      await jpegOf(page, 'bob.jpg', { width: 800, height: 600 }),
    );
    await expect(page.getByRole('main').locator('img[src^="blob:"]').first()).toBeAttached();
  });
  await goBack(page);
  await radio(page, 'Wigs').click();
  await openTab(page, 'Settings');
  await button(page, 'Export or print').click();
  await radio(page, 'What the Gallery shows now').click();
  await button(page, 'Print inventory').click();
  const printed = page.frameLocator('iframe');
  await expect(printed.locator('h2')).toHaveText([/^Wigs/]);
  await expect
    .poll(() =>
      printed
        .locator('img')
        .first()
        .evaluate((image: HTMLImageElement) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
});

test('the sample’s inventory has its pictures', async ({ page }) => {
  await openSample(page);
  await button(page, 'More').click();
  await button(page, 'Export or print').click();
  await button(page, 'Print inventory').click();
  const picture = page.frameLocator('iframe').locator('tr', { hasText: 'Spring head' }).locator('img');
  await expect(picture).not.toHaveJSProperty('naturalWidth', 0);
});
