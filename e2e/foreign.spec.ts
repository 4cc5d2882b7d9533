import type { Page } from '@playwright/test';
import {
  addItem,
  addModule,
  button,
  dialog,
  field,
  goBack,
  openTab,
  radio,
  save,
  seed,
  text,
  upload,
} from './support/app';
import { jpegOf } from './support/pictures';
import { expect, test } from './support/test';

const group = (page: Page, name: string) =>
  page.getByRole('group', { name, exact: true }).filter({ visible: true });
const row = (page: Page, name: string) => page.getByRole('listitem', { name }).filter({ visible: true });
const link = (page: Page, name: string | RegExp) =>
  page.getByRole('link', { name }).filter({ visible: true });

test.beforeEach(({ page }) => page.clock.setFixedTime(new Date(2027, 2, 10, 12)));

test('a preorder in yuan follows its rate, then the card’s charge, and lends the next one its rate', async ({
  page,
}) => {
  await page.goto('/');
  await addItem(page, 'Moth head', 'Head', async () => {
    await addModule(page, 'Purchase');
    await field(page, 'Total price').pressSequentially('¥1280');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert').filter({ hasText: 'Yen or yuan?' })).toBeVisible();
    await button(page, 'Yuan').click();
    await radio(page, 'Preorder').click();
    await field(page, 'Deposit in CNY').pressSequentially('300+80');
    await expect(text(page, '= CN¥380.00')).toBeVisible();
    await field(page, '1 CNY in USD').pressSequentially('1/8');
    await expect(text(page, '≈ $160.00')).toBeVisible();
  });
  await expect(text(page, '$47.50 of ≈ $160.00')).toBeVisible();
  await expect(row(page, 'Final payment')).toContainText(/≈\s\$112\.50.*CN¥900\.00/);

  await page.getByRole('checkbox', { name: 'Final payment paid' }).click();
  await expect(field(page, 'What your card was charged')).toHaveValue('112.50');
  await field(page, 'What your card was charged').fill('115.20');
  await button(page, 'Mark paid').click();
  await expect(text(page, '$162.70 of $162.70')).toBeVisible();

  await button(page, 'Add payment').click();
  await radio(dialog(page), 'Other fee').click();
  await radio(page, 'Customs').click();
  await radio(page, 'USD').click();
  await field(page, 'Amount').fill('20');
  await button(dialog(page), 'Save').click();
  await expect(row(page, 'Customs')).toContainText('$20.00');
  await page.reload();
  await expect(text(page, '$162.70 of $182.70')).toBeVisible();

  await page.goto('/order/new');
  await field(page, 'Name of the order').fill('Luna');
  await button(page, 'Full set').click();
  await field(page, 'Price').first().pressSequentially('CNY 600');
  await field(page, 'Price in CNY').fill('800');
  await expect(field(page, '1 CNY in USD')).toHaveValue('0.125');
  await save(page, 'Luna');
  await expect(group(page, 'Items').getByRole('link')).toHaveText([/\$75\.00/, ...Array(4).fill(/\$6\.25/)]);

  await page.goto('/');
  await button(page, 'More').click();
  await page.getByRole('switch', { name: /^Hide prices/ }).click();
  await page.keyboard.press('Escape');
  await link(page, /^Moth head/).click();
  await expect(row(page, 'Deposit')).toContainText('•••');
  await expect(group(page, 'Purchase')).not.toContainText(/[$¥]|1,?280|380/);
});

test('an order’s lines follow it into another currency and back, and are never relabelled', async ({
  page,
}) => {
  const prices = field(page, 'Price');
  const shares = group(page, 'Items').getByRole('link');
  const inDollars = [/\$600\.00/, ...Array(4).fill(/\$50\.00/)];
  async function pick(opener: string, currency: string) {
    await button(page, opener).click();
    await dialog(page).getByRole('searchbox').fill(currency);
    await dialog(page).getByText(currency).click();
  }
  await page.goto('/order/new');
  await field(page, 'Name of the order').fill('Luna');
  await button(page, 'Full set').click();
  await prices.first().fill('600');
  await field(page, 'Total price').fill('800');
  await save(page, 'Luna');
  await expect(shares).toHaveText(inDollars);

  await button(page, 'Edit').click();
  await button(page, 'More about the order').click();
  await pick('Convert from another currency', 'JPY');
  await expect(field(page, 'JPY').first()).toHaveValue('');
  await pick('Priced in JPY', 'USD');
  await expect(prices.first()).toHaveValue('600');
  await field(page, 'Total price').fill('JPY 160000');
  await field(page, '1 JPY in USD').fill('0.005');
  await button(page, 'Save').click();
  await expect(group(page, 'Luna').getByRole('alert')).toHaveText('Enter it in JPY');
  await field(page, 'JPY').first().fill('120000');
  await save(page, 'Luna');
  await expect(shares).toHaveText(inDollars);

  await button(page, 'Add payment').click();
  await field(page, 'Amount in JPY').fill('60000');
  await button(dialog(page), 'Save').click();
  await expect(button(page, /^Add the remaining ≈\s\$500\.00/)).toBeVisible();
  await expect(shares.first()).toContainText(/≈\s\$600\.00/);
  await shares.first().click();
  await expect(text(page, 'Its share is ≈ $600.00 of ≈ $800.00')).toBeVisible();
  await goBack(page);

  await button(page, 'Edit').click();
  await pick('Priced in JPY', 'USD');
  await expect(prices.first()).toHaveValue('600');
  await save(page, 'Luna');
  await expect(shares).toHaveText(inDollars);
});

test('any other amount field converts a foreign amount, and is not saved without a rate', async ({
  page,
}) => {
  await seed(page, [{ name: 'Old head' }]);
  await link(page, /^Old head/).click();
  await button(page, 'Mark sold').click();
  await field(page, 'Sale price').pressSequentially('₩300,000');
  await button(dialog(page), 'Save').press('Enter');
  await expect(text(page, 'Enter the rate to convert it')).toBeVisible();
  await field(page, '1 KRW in USD').pressSequentially('0.0007');
  await expect(text(page, '= $210.00')).toBeVisible();
  await button(dialog(page), 'Save').click();
  await expect(group(page, 'Sale')).toContainText('$210.00');
});

test('a long wait keeps its promises and receipts, and warns before a dispute is too late', async ({
  page,
}) => {
  await seed(page, [
    {
      name: 'Slow body',
      purchase: {
        store: 'Moon',
        totalPrice: '400.00',
        orderDate: '2026-09-20',
        expectedDelivery: '2027-01-12',
      },
      instalments: [{ kind: 'final', amount: '400.00', paidAt: '2026-09-20' }],
    },
  ]);
  await link(page, /^Slow body/).click();
  await button(page, 'Edit').click();
  await field(page, 'Expected delivery').fill('2027-02-20');
  await save(page, 'Slow body');
  await button(page, 'Edit').click();
  await button(page, 'More about the order').click();
  await field(page, 'Shop’s estimate').pressSequentially('4月中旬');
  await expect(field(page, 'Expected delivery')).toHaveValue('2027-04-20');
  await field(page, 'Shipped on').fill('2027-03-08');
  await button(page, '180 days from the payment: Mar 19').click();
  await upload(page, button(group(page, 'Receipts'), 'Add photos'), await jpegOf(page, 'receipt.jpg'));
  await save(page, 'Slow body');
  await expect(text(page, 'Delayed twice; first promised for Jan 12')).toBeVisible();
  await expect(button(page, /^Slow body: photo/)).toHaveCount(0);
  await button(page, '1 receipt').click();
  await expect(dialog(page).locator('img').first()).toBeVisible();
  await page.keyboard.press('Escape');

  await goBack(page);
  await openTab(page, 'Waiting');
  const warning = group(page, 'Time to dispute is running out');
  await expect(warning).toContainText('9 days left');
  await expect(group(page, 'On its way')).toContainText('Shipped Mar 8');
  await button(page, 'Arrived: Slow body').click();
  await expect(warning).toBeHidden();
  await openTab(page, 'Finance');
  await expect(link(page, /^Moon/)).toContainText('usually 57 days late');
});

test('Finance charts money when it was paid, and holds the months against a budget', async ({ page }) => {
  await seed(page, [
    {
      name: 'Layaway',
      purchase: { totalPrice: '600.00', orderDate: '2027-01-05' },
      instalments: [
        { kind: 'deposit', amount: '100.00', paidAt: '2027-01-05' },
        { kind: 'final', amount: '150.00', paidAt: '2027-03-05' },
        { kind: 'final', amount: '350.00', dueDate: '2027-04-05' },
      ],
    },
  ]);
  await openTab(page, 'Finance');
  await radio(page, 'When paid').click();
  await expect(text(page, '$250.00 in all')).toBeVisible();
  await button(page, 'Set a monthly budget').click();
  await field(page, 'For each month').fill('300');
  await button(page, 'Save').click();
  await expect(dialog(page)).toBeHidden();
  await page.reload();
  const months = group(page, 'Monthly budget').getByRole('link');
  await expect(months).toHaveText([
    'March 2027$150.00 left$150.00 paid',
    'April 2027$50.00 over$350.00 due',
    ...Array(5).fill(/\$300\.00 left$/),
  ]);
  await months.nth(1).click();
  await expect(link(page, /^Layaway/)).toContainText('$350.00');
});
