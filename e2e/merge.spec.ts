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
import { jpegOf } from './support/pictures';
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
  { name: 'Spring head', notes: 'First edition' },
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

/** Adds files to the folder that stands in for a synced one, and answers with all that it holds, by path. */
const syncedFolder = (page: Page, arriving: Files = {}) =>
  page.evaluate(async (arriving) => {
    const inside = (parent: FileSystemDirectoryHandle, name: string) =>
      parent.getDirectoryHandle(name, { create: true });
    const backups = await inside(await inside(await navigator.storage.getDirectory(), 'synced'), 'backups');
    const folders = { '': backups, 'photos/': await inside(backups, 'photos') };
    for (const [path, bytes] of Object.entries(arriving)) {
      const folder = folders[path.includes('/') ? 'photos/' : ''];
      const writer = await (
        await folder.getFileHandle(path.split('/').at(-1)!, { create: true })
      ).createWritable();
      await writer.write(new Uint8Array(bytes));
      await writer.close();
    }
    const files: Files = {};
    for (const [prefix, folder] of Object.entries(folders))
      for await (const [name, handle] of folder as unknown as AsyncIterable<[string, FileSystemFileHandle]>)
        if (handle.kind === 'file')
          files[prefix + name] = [...new Uint8Array(await (await handle.getFile()).arrayBuffer())];
    return files;
  }, arriving);

const returnTo = (page: Page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** Waits until one device has saved all to its folder, and brings that to the other. */
async function travel(from: Page, to: Page, arrives = (_path: string) => true) {
  await openTab(from, 'Settings');
  await expect(text(from, 'Your journal is saved to your backup folder')).toBeVisible();
  await expect(async () => {
    const files = Object.entries(await syncedFolder(from));
    await syncedFolder(to, Object.fromEntries(files.filter(([path]) => arrives(path))));
  }).toPass();
  await openTab(from, 'Gallery');
  await returnTo(to);
}

test('over a shared folder a new device restores, and after a yes the two keep in sync by themselves', async ({
  page: phone,
  tablet,
}) => {
  test.slow();
  for (const page of [phone, tablet]) {
    await page.addInitScript(() =>
      Object.assign(window, {
        showDirectoryPicker: async () =>
          (await navigator.storage.getDirectory()).getDirectoryHandle('synced', { create: true }),
      }),
    );
  }
  await seed(phone, COLLECTION.slice(0, 2));
  await addItem(phone, 'Blue wig', 'Wig', async () =>
    upload(phone, button(phone, 'Add photos'), await jpegOf(phone, 'wig.jpg')),
  );
  await goBack(phone);
  await button(phone, 'Choose a folder').click();
  await tablet.goto('/');
  await travel(phone, tablet, (path) => !path.startsWith('photos/'));
  const [, light] = Object.entries(await syncedFolder(tablet))
    .sort(([, a], [, b]) => a.length - b.length)
    .find(([name]) => name.endsWith('.zip'))!;
  await button(tablet, 'Restore').click();
  await upload(tablet, button(dialog(tablet), /^Restore from file/), {
    name: 'light.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(light),
  });
  await expect(dialog(tablet)).toContainText('Its photos are not in the file. They lie beside it');
  await tablet.keyboard.press('Escape');
  await button(tablet, 'Restore').click();
  await button(dialog(tablet), /^Restore from folder/).click();
  await button(dialog(tablet), 'Restore').click();
  await expect(dialog(tablet)).toContainText('1 photo is not on this device');
  await button(dialog(tablet), 'Restore the rest').click();
  await expect(itemLinks(tablet)).toHaveCount(3);
  await expect(item(tablet, 'Blue wig').getByTestId('missing-photo')).toBeVisible();
  await travel(phone, tablet);
  await expect(item(tablet, 'Blue wig').locator('img')).toHaveJSProperty('naturalWidth', 300);

  await edit(tablet, 'Spring head', 'Name', 'Winter head');
  await travel(tablet, phone);
  await expect(text(phone, /has a new backup$/)).toBeVisible();
  await inspect('merge banner', phone);
  await button(phone, 'Sync with it').click();
  await expect(card(phone, 'To change')).toContainText('Winter head');
  await confirmMerge(phone);

  await edit(phone, 'Winter head', 'Notes', 'Chipped ear');
  await edit(phone, 'Slim body', 'Notes', 'Restrung');
  await edit(tablet, 'Winter head', 'Name', 'Snow head');
  await edit(tablet, 'Slim body', 'Notes', 'Yellowed');
  await travel(tablet, phone);
  await expect(item(phone, 'Snow head')).toBeVisible();
  await expect(button(phone, 'Undo')).toBeVisible();
  await expect(text(phone, /^1 record was changed both here and on/)).toBeVisible();
  await button(phone, 'Decide').click();
  await button(phone, 'Decide 1').click();
  await option(phone, 'Notes', /^Keep both/).click();
  await button(phone, 'Next').click();
  await button(dialog(phone), 'Merge').click();

  await travel(phone, tablet);
  await openTab(tablet, 'Settings');
  const other = tablet.getByRole('switch', { name: /^Sync with/ });
  await expect(other).toContainText('It has changes that are not here yet');
  await other.click();
  await confirmMerge(tablet);
  await expect(other).toContainText('In sync');
  await expect(other).toBeChecked();
  await inspect('other devices', tablet);
  await expect(button(tablet, 'Sync now')).toBeEnabled();
  const before = Object.keys(await syncedFolder(tablet)).sort();
  await button(tablet, 'Sync now').click();
  await expect(text(tablet, 'Everything is in sync')).toBeVisible();
  expect(Object.keys(await syncedFolder(tablet)).sort()).toEqual(before);
});
