import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { button, dialog, goBack, heading, openTab, seed, text } from './support/app';
import { expect, test } from './support/test';

const link = (page: Page, name: string | RegExp) => page.getByRole('link', { name, exact: true });
const card = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const shapes = (page: Page, name: string, colour: string) =>
  card(page, name).locator(`path[fill="${colour}"]`);

const MARKUP = '100% <img src=x> & Co/#1?';
const final = (amount: string, dueDate: string | null) => ({ kind: 'final', amount, dueDate });

const COLLECTION = [
  {
    name: 'Spring head',
    purchase: { store: 'Moon Atelier', totalPrice: '310.00', orderDate: '2027-01-05' },
    instalments: [
      final('10.00', '2027-03-09'),
      final('20.00', '2027-03-10'),
      final('40.00', '2027-05-09'),
      final('80.00', '2027-05-10'),
      final('160.00', null),
    ],
  },
  {
    name: 'Old body',
    category: 'body',
    purchase: {
      store: 'moon atelier',
      totalPrice: '100.00',
      orderDate: '2019-06-01',
      deliveredAt: '2019-07-01',
      manualStatus: 'paid',
    },
    makeup: [
      { artist: 'Ren', fee: '30.00', depositPaid: '30.00', sentAt: '2019-08-01', returnedAt: '2019-08-15' },
    ],
    sale: { price: '150.00', fees: '10.00', soldAt: '2020-01-01' },
  },
  { name: 'Blue wig', category: 'wig', purchase: { store: MARKUP, totalPrice: '25.00' } },
];

async function openFinance(page: Page) {
  await page.clock.setFixedTime(new Date('2027-03-10T12:00'));
  await seed(page, COLLECTION);
  await openTab(page, 'Finance');
}

test('acceptance check 1: a fresh install has no items, and Finance shows zeros', async ({ page }) => {
  await page.goto('/');
  await expect(heading(page, 'No items yet')).toBeVisible();
  await expect(button(page, 'Add item')).toBeVisible();
  await openTab(page, 'Finance');
  for (const figure of ['Total spent', 'Total paid', 'Outstanding', 'Sales income', 'Net'])
    await expect(link(page, `${figure}: $0.00`)).toBeVisible();
  await expect(heading(page, 'Add a purchase to see spending')).toBeVisible();
});

test('the figures reconcile, and each line, payment, sale and store opens its items', async ({ page }) => {
  await openFinance(page);
  for (const figure of [
    'Total spent: $465.00',
    'Total paid: $30.00',
    'Outstanding: $310.00',
    'Net: -$325.00',
  ])
    await expect(link(page, figure)).toBeVisible();
  await expect(link(page, 'Not yet scheduled + $25.00')).toBeVisible();
  await link(page, 'Marked paid by hand + $100.00').click();
  await expect(link(page, /^Old body.*\$100\.00$/)).toBeVisible();
  await goBack(page);

  await expect(card(page, 'Upcoming payments').getByRole('link')).toHaveText([
    /^Overdue\$10\.00/,
    /Mar 9\$10\.00/,
    /^Next 60 days\$60\.00/,
    /Mar 10\$20\.00/,
    /May 9\$40\.00/,
    /^Later1 payment\$80\.00/,
    /^No date1 payment\$160\.00/,
  ]);
  await expect(link(page, 'May 2027: $120.00')).toBeVisible();
  await link(page, /May 9/).click();
  await expect(heading(page, 'Spring head')).toBeVisible();
  await goBack(page);

  await expect(card(page, 'Profit on sales')).toContainText('Profit of $10.00');
  await expect(link(page, 'Ren 1 session · typical wait 14 days $30.00')).toBeVisible();
  await expect(link(page, /^Moon Atelier 2 orders · typical wait 30 days \$410\.00/i)).toBeVisible();
  await link(page, /^100%/).click();
  await expect(heading(page, MARKUP)).toBeVisible();
  await expect(link(page, /^Blue wig/)).toBeVisible();
});

test('any year can be charted or listed, and a keyboard opens a bar', async ({ page }) => {
  await openFinance(page);
  await expect(shapes(page, 'Monthly spend', '#A63D62')).toHaveCount(1);
  await expect(link(page, 'January 2027: $310.00')).toBeVisible();

  await button(page, /^Period/).click();
  await dialog(page).getByRole('radio', { name: /^2019/ }).click();
  await expect(shapes(page, 'Monthly spend', '#A63D62')).toHaveCount(2);
  await link(page, 'August 2019: $30.00').press('Enter');
  await expect(link(page, /^Old body.*\$30\.00$/)).toBeVisible();
  await goBack(page);

  await button(page, 'Period: 2019').click();
  await dialog(page).getByRole('radio', { name: 'All years $465.00' }).click();
  await expect(link(page, 'Undated: $25.00')).toBeVisible();
  await button(page, 'Show as a list').click();
  await expect(card(page, 'Yearly spend').getByRole('link')).toHaveText([
    '2019$130.00',
    '2027$310.00',
    'Undated$25.00',
  ]);
});

test.describe('in the dark, by touch', () => {
  test.use({ colorScheme: 'dark', hasTouch: true });

  test('a tap on a slice opens its items, and nothing beyond them', async ({ page }) => {
    await openFinance(page);
    await expect(shapes(page, 'By category', '#F09AB8')).toHaveCount(1);
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    await card(page, 'By category')
      .getByTestId('chart')
      .tap({ position: { x: 150, y: 90 } });
    await expect(heading(page, 'Heads')).toBeVisible();
    await expect(text(page, '$310.00 · 1 item')).toBeVisible();
    await goBack(page);
    await expect(heading(page, 'Finance')).toBeVisible();
  });
});

test('an address that names no list says so', async ({ page }) => {
  for (const address of ['/finance/constructor', '/finance/period?of=2027-13', '/waiting/toString']) {
    await page.goto(address);
    await expect(heading(page, 'This is not in your journal')).toBeVisible();
  }
});

test('an artist whose fee is not known is never shown as free', async ({ page }) => {
  await seed(page, [{ name: 'Head', makeup: [{ artist: 'Ren', sentAt: '2026-01-01' }] }]);
  await openTab(page, 'Finance');
  await expect(link(page, 'Ren 1 session Not known yet')).toBeVisible();
});

test('a payment that is not quoted yet is never shown as 0', async ({ page }) => {
  await seed(page, [
    { name: 'Body', purchase: { totalPrice: '600.00' }, instalments: [{ kind: 'shipping' }] },
  ]);
  await openTab(page, 'Finance');
  await expect(link(page, 'No date 1 payment Not known yet')).toBeVisible();
  await link(page, 'Amounts not known yet 1').click();
  await expect(link(page, /^Body/)).toBeVisible();
});
