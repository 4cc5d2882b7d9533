import type { Page } from '@playwright/test';
import { button, dialog, field, goBack, heading, itemLinks, openTab, save, seed, text } from './support/app';
import { expect, test } from './support/test';

const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const link = (page: Page, name: string) => page.getByRole('link', { name: new RegExp(`^${name}`) });
const tick = (page: Page, name: string) => dialog(page).getByRole('checkbox', { name }).click();

async function addCharacter(page: Page, name: string, parts: string[], more?: () => Promise<unknown>) {
  await openTab(page, 'OC Album');
  await button(page, 'New character').click();
  await field(page, 'Name').fill(name);
  await button(page, 'Link items').click();
  for (const part of parts) {
    await field(dialog(page), 'Search').fill(part);
    await tick(page, part);
  }
  await button(page, 'Done').click();
  await more?.();
  await save(page, name);
}

async function deleteCharacter(page: Page) {
  await button(page, 'Delete character').click();
  await button(dialog(page), 'Delete').click();
  await expect(heading(page, 'Create your first character')).toBeVisible();
}

test('acceptance check 10: deleting an OC leaves its two heads, unlinked', async ({ page }) => {
  const heads = ['Spring head', 'Winter head'];
  await seed(
    page,
    heads.map((name) => ({ name })),
  );
  await addCharacter(page, 'Aria', heads);
  await link(page, 'Winter head').click();
  await expect(group(page, 'Characters')).toHaveText('Aria');
  await goBack(page);
  await deleteCharacter(page);

  await page.goto('/');
  for (const name of heads) {
    await link(page, name).click();
    await expect(heading(page, name)).toBeVisible();
    await expect(group(page, 'Characters')).toHaveCount(0);
    await goBack(page);
  }
});

test('a character’s page gathers its parts, cost and makeup, and Undo brings it all back', async ({
  page,
}) => {
  const paid = { orderDate: '2026-01-01', deliveredAt: '2026-02-01', paymentStatus: 'paid' };
  const session = { fee: '50.00', depositPaid: '50.00', returnedAt: '2026-06-01' };
  await seed(page, [
    { name: 'Spring head', makeup: [{ ...session, artist: 'Mika', sentAt: '2026-05-01' }] },
    {
      name: 'Old head',
      purchase: { ...paid, totalPrice: '100.00' },
      makeup: [{ ...session, id: 'first', artist: 'Ren', sentAt: '2026-03-01' }],
      sale: { soldAt: '2026-07-01', price: '90.00' },
    },
    {
      name: 'Slim body',
      category: 'body',
      purchase: { totalPrice: '300.00' },
      instalments: [
        { kind: 'deposit', amount: '120.00', paidAt: '2026-01-01' },
        { kind: 'final', amount: '180.00' },
      ],
    },
    { name: 'Blue wig', category: 'wig', purchase: { ...paid, totalPrice: '25.00' } },
  ]);
  await addCharacter(page, 'Aria', ['Spring head', 'Old head', 'Slim body'], async () => {
    await button(page, 'Likes').click();
    await expect(field(page, 'Value')).toBeFocused();
    await field(page, 'Value').fill('Tea');
    await button(page, 'Add trait').click();
    await field(group(page, 'Trait 2'), 'Trait').fill('Age');
    await field(group(page, 'Trait 2'), 'Value').fill('19');
    await button(group(page, 'Trait 2'), 'Move or remove').click();
    await button(page, 'Move up').click();
  });
  await expect(group(page, 'Cost in all')).toContainText('$500.00');
  await button(page, 'Link items: Wig').click();
  await expect(dialog(page).getByRole('checkbox')).toHaveCount(1);
  await tick(page, 'Blue wig');
  await button(page, 'Done').click();
  await expect(group(page, 'Parts')).toContainText('Blue wig');

  await deleteCharacter(page);
  await button(page, 'Undo').click();
  await link(page, 'Aria').click();
  await page.reload();
  await expect(group(page, 'Traits')).toHaveText('TraitsAge19LikesTea');
  await expect(group(page, 'Parts').getByRole('link')).toHaveText([/Spring head/, /Slim body/, /Blue wig/]);
  await expect(group(page, 'Cost in all')).toContainText('$525.00');
  await expect(group(page, 'Still owed')).toContainText('$180.00');
  await expect(group(page, 'On order').getByRole('link')).toHaveText([/Slim body/]);
  await expect(group(page, 'Former parts').getByRole('link')).toHaveText([/Old head/]);
  await expect(group(page, 'Makeup history').getByRole('listitem')).toHaveText([
    /^Ren.*Old head$/,
    /^Mika.*Spring head$/,
  ]);
});

test('items link from their own side, singly or many at once, and the Gallery filters by OC', async ({
  page,
}) => {
  await seed(page, [{ name: 'Spring head' }, { name: 'Winter head' }, { name: 'Blue wig', category: 'wig' }]);
  await link(page, 'Spring head').click();
  await button(page, 'Edit').click();
  await button(page, 'Tags, notes and characters').click();
  await button(page, 'Link a character').click();
  await field(dialog(page), 'Search').fill('Aria');
  await button(page, 'Create “Aria”').click();
  await expect(dialog(page).getByRole('checkbox', { name: 'Aria' })).toBeChecked();
  await button(page, 'Done').click();
  await save(page, 'Spring head');
  await goBack(page);

  await button(page, 'More').click();
  await button(page, 'Select items').click();
  await page.getByRole('checkbox', { name: 'Blue wig' }).click();
  await button(page, 'Change selected').click();
  await button(page, 'Link to a character').click();
  await button(page, 'Link a character').click();
  await tick(page, 'Aria');
  await button(page, 'Done').click();
  await button(page, 'Apply').click();
  await expect(text(page, '1 item changed')).toBeVisible();

  await button(page, 'Stop selecting').click();
  await button(page, 'Filter').click();
  await tick(page, 'Aria');
  await button(dialog(page), /^Apply/).click();
  await expect(itemLinks(page)).toHaveText([/Blue wig/, /Spring head/]);
});
