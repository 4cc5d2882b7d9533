import type { Page } from '@playwright/test';
import {
  addItem,
  button,
  dialog,
  download,
  field,
  goBack,
  itemLinks,
  openTab,
  save,
  seed,
  text,
  upload,
} from './support/app';
import { inspect, violationsOn } from './support/inspect';
import { expect, test as base, watch } from './support/test';

/** `tablet` is a second browser profile, with storage of its own. */
const test = base.extend<{ tablet: Page }>({
  async tablet({ browser, faults }, run) {
    const context = await browser.newContext();
    watch(context, faults);
    await run(await context.newPage());
    await context.close();
  },
});

const item = (page: Page, name: string) => itemLinks(page).filter({ hasText: name });
const card = (page: Page, name: string) => dialog(page).getByRole('group', { name, exact: true });
const option = (page: Page, difference: string, name: RegExp) =>
  page.getByRole('radiogroup', { name: difference, exact: true }).getByRole('radio', { name });
const finalPaid = (page: Page) => page.getByRole('checkbox', { name: /^(Final|Full) payment paid$/ });

async function edit(page: Page, name: string, label: 'Name' | 'Notes', value: string) {
  await item(page, name).click();
  await button(page, 'Edit').click();
  await field(page, label).fill(value);
  await save(page, label === 'Name' ? value : name);
  await goBack(page);
}

/** Saves a backup on one device, and picks Merge for that file on the other. */
async function carry(from: Page, to: Page) {
  await from.goto('/settings');
  const file = await download(from, button(from, /^Save backup as file/));
  await to.goto('/settings');
  await upload(to, button(to, /^Restore from file/), file);
  await button(dialog(to), 'Merge').click();
  await expect(to.getByRole('heading', { name: /^Changes from/ })).toBeVisible();
}

async function confirmMerge(page: Page) {
  await button(dialog(page), 'Merge').click();
  await expect(text(page, /^Changes from .+ merged$/)).toBeVisible();
}

const COLLECTION = [
  { name: 'Spring head' },
  { name: 'Slim body', category: 'body', notes: 'From the spring fair' },
  {
    name: 'Garden cottage',
    category: 'dollhouse',
    purchase: { totalPrice: '200.00' },
    instalments: [{ kind: 'final', amount: '200.00' }],
  },
];

test('two devices exchange files, and both end up with everything', async ({ page: phone, tablet }) => {
  await seed(phone, COLLECTION);
  await carry(phone, tablet);
  await confirmMerge(tablet);
  await openTab(tablet, 'Gallery');
  await openTab(phone, 'Gallery');

  await item(phone, 'Garden cottage').click();
  await finalPaid(phone).click();
  await expect(finalPaid(phone)).toBeChecked();
  await goBack(phone);
  await edit(phone, 'Slim body', 'Notes', 'From the spring fair\nRestrung in May');
  await addItem(tablet, 'Blue wig', 'Wig');
  await goBack(tablet);
  await edit(tablet, 'Spring head', 'Name', 'Winter head');
  await edit(tablet, 'Slim body', 'Notes', 'From the spring fair\nLeft knee is loose');

  await carry(tablet, phone);
  await expect(card(phone, 'To add')).toContainText('Blue wig');
  await expect(card(phone, 'To change')).toContainText('Winter headName');
  await button(phone, 'Decide 1').click();
  await expect(phone.getByRole('radiogroup').filter({ hasText: 'This device' })).toHaveCount(1);
  await expect(button(phone, 'Next')).toBeDisabled();
  await option(phone, 'Notes', /^Keep both/).click();
  // Off the option, which is dimmed under the pointer.
  await phone.mouse.move(0, 0);
  expect(await violationsOn(phone)).toEqual([]);
  await button(phone, 'Next').click();
  await confirmMerge(phone);

  await carry(phone, tablet);
  await expect(card(tablet, 'Changed on both devices')).toHaveCount(0);
  await confirmMerge(tablet);

  for (const page of [phone, tablet]) {
    await page.goto('/');
    await expect(itemLinks(page)).toHaveCount(4);
    await expect(item(page, 'Blue wig')).toBeVisible();
    await expect(item(page, 'Winter head')).toBeVisible();
    await page.goto('/item/item-1');
    await expect(text(page, /^From the spring fair\sLeft knee is loose\sRestrung in May$/)).toBeVisible();
    await page.goto('/item/item-2');
    await expect(finalPaid(page)).toBeChecked();
  }
});

test('hundreds of conflicts can be decided at once, and the merge undone', async ({
  page: phone,
  tablet,
}) => {
  const heads = (name: string) => Array.from({ length: 300 }, (_, index) => ({ name: `${name} ${index}` }));
  await seed(phone, heads('Mould'));
  await seed(tablet, heads('Sculpt'));
  await carry(tablet, phone);
  await button(phone, 'Decide 300').click();
  await option(phone, 'Name', /^This device/).click();
  await button(phone, 'Next').click();
  await button(dialog(phone), 'Back').click();
  await expect(button(phone, 'Decide 299')).toBeVisible();
  await button(phone, /^All from (?!here)/).click();
  await confirmMerge(phone);
  await openTab(phone, 'Gallery');
  await phone.getByRole('searchbox').fill('Mould');
  await expect(itemLinks(phone)).toHaveText([/Mould 0/]);
  await button(phone, 'Undo').click();
  await phone.getByRole('searchbox').fill('Mould 299');
  await expect(itemLinks(phone)).toHaveText([/Mould 299/]);
});

type Files = Record<string, number[]>;

/** Adds files to the folder that stands in for a synced one, and answers with all that it holds. */
const syncedFolder = (page: Page, arriving: Files = {}) =>
  page.evaluate(async (arriving) => {
    const root = await navigator.storage.getDirectory();
    const synced = await root.getDirectoryHandle('synced');
    const folder = await synced.getDirectoryHandle('backups');
    for (const [name, bytes] of Object.entries(arriving)) {
      const writer = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await writer.write(new Uint8Array(bytes));
      await writer.close();
    }
    const files: Files = {};
    for await (const [name, handle] of folder as unknown as AsyncIterable<[string, FileSystemFileHandle]>)
      files[name] = [...new Uint8Array(await (await handle.getFile()).arrayBuffer())];
    return files;
  }, arriving);

test('over a shared folder a banner tells of a new backup, and with nothing new nothing is written', async ({
  page: phone,
  tablet,
}) => {
  for (const [page, items] of [
    [phone, COLLECTION.slice(0, 1)],
    [tablet, COLLECTION],
  ] as const) {
    await page.addInitScript(() =>
      Object.assign(window, {
        showDirectoryPicker: async () =>
          (await navigator.storage.getDirectory()).getDirectoryHandle('synced', { create: true }),
      }),
    );
    await seed(page, [...items]);
    await openTab(page, 'Settings');
    await button(page, /^Choose a backup folder/).click();
    await expect(button(page, 'Sync now')).toBeEnabled();
  }
  const exchanged = Object.keys(await syncedFolder(phone, await syncedFolder(tablet))).sort();

  await phone.goto('/');
  await expect(text(phone, /has a new backup$/)).toBeVisible();
  await inspect('merge banner', phone);
  await button(phone, 'Bring in its changes').click();
  await confirmMerge(phone);
  await expect(itemLinks(phone)).toHaveCount(3);
  await expect(text(phone, /has a new backup$/)).toHaveCount(0);
  await openTab(phone, 'Settings');
  await button(phone, 'Sync now').click();
  await expect(text(phone, 'Everything is in sync')).toBeVisible();
  expect(Object.keys(await syncedFolder(phone)).sort()).toEqual(exchanged);

  await openTab(phone, 'Gallery');
  await edit(phone, 'Spring head', 'Name', 'Winter head');
  await openTab(phone, 'Settings');
  await button(phone, 'Sync now').click();
  await expect(text(phone, 'Your changes are ready for your other devices')).toBeVisible();
  await syncedFolder(tablet, await syncedFolder(phone));
  await button(tablet, 'Sync now').click();
  await expect(card(tablet, 'To change')).toContainText('Winter head');
  await confirmMerge(tablet);
});
