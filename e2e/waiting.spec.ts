import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { button, goBack, heading, openTab, seed, text } from './support/app';
import { expect, test } from './support/test';

const part = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const strip = (page: Page) => page.getByRole('link', { name: /^\d+ payments? (overdue|due)/ });

const owing = (name: string, amount: string, dueDate: string) => ({
  name,
  purchase: { totalPrice: amount, orderDate: '2027-01-05' },
  instalments: [{ kind: 'final', amount, dueDate }],
});

test.beforeEach(({ page }) => page.clock.setFixedTime(new Date('2027-03-10T12:00')));

test('the strip leads to Waiting, where each row has its day count and is settled in one tap', async ({
  page,
}) => {
  await seed(page, [
    owing('Cottage', '45.00', '2027-03-08'),
    owing('Spring head', '200.00', '2027-03-15'),
    { name: 'Tea dress', purchase: { orderDate: '2027-01-28', expectedDelivery: '2027-04-02' } },
    { name: 'Winter head', makeup: [{ artist: 'Ren', sentAt: '2027-02-01' }] },
  ]);
  await expect(strip(page)).toHaveText('1 payment overdue · 1 due this week');
  await strip(page).click();
  await expect(text(page, '$245.00 to pay · 1 on its way · 1 at the artist')).toBeVisible();
  await expect(part(page, 'Overdue')).toContainText('2 days late');
  await expect(part(page, 'To pay')).toContainText('Due in 5 days');
  await expect(part(page, 'On its way')).toContainText('Waiting 41 days');
  await expect(part(page, 'At the artist')).toContainText('Away 37 days');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await button(page, 'Paid: Final payment for Cottage').click();
  await expect(part(page, 'Overdue')).toBeHidden();
  await expect(part(page, 'On its way')).toContainText('Cottage');
  await button(page, 'Undo').click();
  await expect(part(page, 'Overdue')).toContainText('Cottage');

  await button(page, 'Arrived: Tea dress').click();
  await expect(part(page, 'On its way')).toBeHidden();
  await button(page, 'Back from the artist: Winter head').click();
  await expect(part(page, 'At the artist')).toBeHidden();
});

test('day counts and the strip follow midnight', async ({ page }) => {
  await seed(page, [owing('Spring head', '200.00', '2027-03-10')]);
  await expect(strip(page)).toHaveText('1 payment due this week');
  await page.clock.setFixedTime(new Date('2027-03-11T00:00:01'));
  await expect(strip(page)).toHaveText('1 payment overdue');
  await openTab(page, 'Waiting');
  await expect(part(page, 'Overdue')).toContainText('1 day late');
});

test('a long part shows its first rows, and the rest are one tap away', async ({ page }) => {
  await seed(
    page,
    Array.from({ length: 200 }, (_, index) => owing(`Head ${index + 1}`, '10.00', '2027-06-01')),
  );
  await expect(strip(page)).toBeHidden();
  await openTab(page, 'Waiting');
  await expect(button(page, /^Paid/)).toHaveCount(6);
  await page.getByRole('link', { name: 'Show all 200' }).click();
  await expect(heading(page, 'To pay')).toBeVisible();
  await button(page, 'Paid: Final payment for Head 8').click();
  await expect(button(page, 'Paid: Final payment for Head 8')).toBeHidden();
  expect(await button(page, /^Paid/).count()).toBeLessThan(50);
  await goBack(page);
  await expect(page.getByRole('link', { name: 'Show all 199' })).toBeVisible();
});
