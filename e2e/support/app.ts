import type { Locator, Page } from '@playwright/test';
import { expect } from './test';

type Scope = Page | Locator;
type Upload = { name: string; mimeType: string; buffer: Buffer };

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const radio = (scope: Scope, name: string) => scope.getByRole('radio', { name, exact: true });
export const field = (scope: Scope, name: string) =>
  scope.getByLabel(name, { exact: true }).and(scope.locator('input:visible, textarea:visible'));
export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
export const dialog = (page: Page) => page.getByRole('dialog').last();
/** Only on the screen that is shown: covered ones stay in the page. */
export const text = (scope: Scope, words: string | RegExp) =>
  scope.getByText(words, { exact: true }).filter({ visible: true });
/** Those with words, which leaves out the gear in the header. */
export const itemLinks = (page: Page) => page.getByRole('main').getByRole('link').filter({ hasText: /./ });

/** On a phone, Settings is a gear on each of the other tabs. */
export async function openTab(page: Page, name: string) {
  if (name === 'Settings' && page.url().endsWith('/settings')) return;
  const gear = page.getByRole('main').getByRole('link', { name, exact: true });
  await page.getByRole('navigation').getByRole('link', { name }).or(gear).click();
}

/** A day relative to today, as a date field takes it. */
export const inDays = (days: number) => new Date(Date.now() + days * 86_400_000).toLocaleDateString('sv');

export async function addModule(page: Page, name: string) {
  await button(page, 'Add module').click();
  await dialog(page)
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .click();
}

export async function save(page: Page, name: string) {
  await button(page, 'Save').click();
  await expect(heading(page, name)).toBeVisible();
}

/** From the Gallery to the new item's page. `more` fills in the rest of the editor. */
export async function addItem(page: Page, name: string, category: string, more?: () => Promise<unknown>) {
  await button(page, 'Add item').first().click();
  await field(page, 'Name').fill(name);
  await radio(page, category).click();
  await more?.();
  await save(page, name);
}

export async function expectAbove(upper: Locator, lower: Locator) {
  await expect(async () => {
    const [top, bottom] = await Promise.all([upper.boundingBox(), lower.boundingBox()]);
    expect(top!.y + top!.height).toBeLessThanOrEqual(bottom!.y);
  }).toPass({ timeout: 10_000 });
}

export const goBack = (page: Page) => button(page, 'Back').click();

export async function upload(page: Page, opener: Locator, files: string | Upload | Upload[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(files);
}

export async function download(page: Page, opener: Locator) {
  const [file] = await Promise.all([page.waitForEvent('download'), opener.click()]);
  return file.path();
}

export async function openSample(page: Page) {
  await page.goto('/');
  await button(page, 'Try a sample collection').click();
  await expect(page.getByRole('link', { name: /^Spring head/ })).toBeVisible();
}

interface SeedItem {
  name: string;
  category?: string;
  tags?: string[];
  notes?: string;
  /** Decimal strings and days, as in `data.json`. */
  purchase?: object;
  instalments?: object[];
  makeup?: object[];
  sale?: object;
  details?: object;
}

/** A hand-made `data.json`. Ids are `item-0` and so on. */
export function backupOf(items: SeedItem[]): Upload {
  const at = '2026-01-01T00:00:00Z';
  const rowsOf = (key: keyof SeedItem) =>
    items.flatMap((item, index) =>
      [item[key] ?? []]
        .flat()
        .map((row, place) => ({ id: `row-${place}`, itemId: `item-${index}`, ...(row as object) })),
    );
  const data = {
    schemaVersion: 1,
    record: {
      id: 'seed',
      createdAt: at,
      deviceName: 'iPad',
      itemCount: items.length,
      sizeBytes: 0,
      schemaVersion: 1,
    },
    settings: { currency: 'USD' },
    items: items.map(({ name, category = 'head', tags, notes }, index) => ({
      id: `item-${index}`,
      name,
      category,
      tags,
      notes,
      createdAt: at,
      updatedAt: at,
    })),
    purchases: rowsOf('purchase'),
    instalments: rowsOf('instalments'),
    makeupSessions: rowsOf('makeup'),
    sales: rowsOf('sale'),
    details: rowsOf('details'),
    creations: [],
    ocs: [],
    photos: [],
  };
  return { name: 'data.json', mimeType: 'application/json', buffer: Buffer.from(JSON.stringify(data)) };
}

/** Fills an empty journal by restoring a backup, and ends on the Gallery. */
export async function seed(page: Page, items: SeedItem[]) {
  await page.goto('/settings');
  await upload(page, button(page, /^Restore from file/), backupOf(items));
  await button(dialog(page), 'Restore').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await button(page, 'Dismiss').click();
  await openTab(page, 'Gallery');
}
