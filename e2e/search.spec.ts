import type { Page } from '@playwright/test';
import {
  button,
  dialog,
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

const search = (page: Page, query: string) => page.getByRole('searchbox').fill(query);
const choice = (page: Page, name: string) => dialog(page).getByRole('checkbox', { name, exact: true });

async function change(page: Page, action: string, fill?: () => Promise<unknown>) {
  await button(page, 'Change selected').click();
  await button(page, action).click();
  if (!fill) return;
  await fill();
  await button(page, 'Apply').click();
}

test('a result says where it matched, in every view, and names sort from A', async ({ page }) => {
  await seed(page, [
    { name: 'Blonde curls', category: 'wig', details: { scale: '1/4' } },
    { name: 'Ada', notes: 'A blonde at heart' },
  ]);
  await button(page, 'Sort').click();
  await radio(page, 'Name').click();
  await expect(radio(page, 'Ascending')).toBeChecked();
  await button(page, 'Close').click();
  await search(page, 'blonde wig');
  await expect(itemLinks(page)).toHaveText([/^Blonde curls/]);
  await search(page, 'MSD');
  for (const view of ['list', 'table', 'grid']) {
    await button(page, `Show as a ${view}`).click();
    await expect(itemLinks(page)).toHaveText([/^Blonde curls.*Scale: 1\/4/]);
  }
  await page.goto('/item/new?wish=yes&category=wig');
  await field(page, 'Name').fill('Cherry wig');
  await save(page, 'Cherry wig');
  await goBack(page);
  await search(page, 'cherry');
  await expect(text(page, 'There is a match on your wishlist.')).toBeVisible();
  await search(page, 'plum');
  await expect(text(page, 'Try another word, or fewer filters.')).toBeVisible();
});

test('search and filters survive a reload, and a renamed store leaves the filter', async ({ page }) => {
  await seed(page, [
    { name: 'Red wig', category: 'wig', purchase: { store: 'Moon' }, details: { wigSize: '7/8"' } },
    { name: 'Tan wig', category: 'wig', details: { wigSize: '7-8 inch' } },
    { name: 'Ada', details: { wigSize: '7-8' } },
  ]);
  await search(page, 'wig');
  await button(page, 'Filter').click();
  await choice(page, 'Moon').click();
  await choice(page, '7–8 in').click();
  await expect(dialog(page).getByRole('group', { name: /^(Tags|Makeup|Eye size)$/ })).toHaveCount(0);
  await button(page, 'Apply').click();
  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue('wig');
  await expect(button(page, 'Filter, 2 active')).toBeVisible();
  await itemLinks(page).click();
  await button(page, 'Edit').click();
  await field(page, 'Store').fill('Sun');
  await save(page, 'Red wig');
  await goBack(page);
  await expect(button(page, 'Filter, 1 active')).toBeVisible();
  await expect(itemLinks(page)).toHaveCount(2);
});

test('ticks outlast searches and edits, and an edit says what it really changed', async ({ page }) => {
  await seed(page, [
    { name: 'Curls', category: 'wig', purchase: { orderDate: inDays(-3) } },
    { name: 'Boots', category: 'shoes', details: { place: 'Attic' } },
  ]);
  await button(page, 'More').click();
  await button(page, 'Select items').click();
  for (const name of ['Boots', 'Curls']) {
    await search(page, name);
    await page.getByRole('checkbox', { name }).click();
  }
  await expect(page.getByRole('toolbar')).toContainText('2 selected1 not shown');

  await change(page, 'Set where they are kept', () => field(page, 'Kept in').clear());
  await expect(text(page, 'Clear “Kept in” on 1 item?')).toBeVisible();
  await button(dialog(page), 'Cancel').click();
  await change(page, 'Remove tags', () => field(page, 'Tags').fill('none'));
  await expect(text(page, 'There was nothing to change')).toBeVisible();
  await change(page, 'Arrived today');
  await expect(text(page, '1 item changed')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Curls' })).toContainText('Owned');
  await change(page, 'Set maker', () => field(page, 'Maker').fill('Luna'));
  await expect(text(page, '2 items changed')).toBeVisible();
  await change(page, 'Set sizes', () => field(page, 'Wig size').fill('6-7'));
  await expect(text(page, '1 item changed')).toBeVisible();

  await button(page, 'Stop selecting').click();
  await search(page, 'luna 6-7');
  await expect(itemLinks(page)).toHaveText([/^Curls/]);
  await search(page, 'attic');
  await expect(itemLinks(page)).toHaveText([/^Boots/]);
});

test('a category is found by its name in the collector’s language, with no space before it', async ({
  page,
}) => {
  await seed(page, [
    { name: '金色长卷', category: 'wig' },
    { name: '金色礼服', category: 'clothes' },
  ]);
  await openTab(page, 'Settings');
  await radio(page, '简体中文').click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'zh-Hans');
  await page.goto('/');
  await search(page, '金色的假发');
  await expect(itemLinks(page)).toHaveText(['金色长卷分类：假发']);
});
