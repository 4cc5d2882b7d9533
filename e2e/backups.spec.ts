import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import {
  addItem,
  addModule,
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
import { jpegOf, storedPhotos } from './support/pictures';
import { expect, test } from './support/test';

test('acceptance check 12: items, modules and photos return from a manual backup', async ({ page }) => {
  // So that the manual backup is all that holds the photos.
  await page.goto('/settings');
  await page.getByRole('switch', { name: /^Automatic backup/ }).click();
  await openTab(page, 'Gallery');
  async function addPhoto(group: string, colour: string) {
    await upload(
      page,
      button(page.getByRole('group', { name: group, exact: true }), 'Add photos'),
      await jpegOf(page, 'photo.jpg', { colour }),
    );
  }
  await addItem(page, 'Spring head', 'Head', async () => {
    await addPhoto('Photos', 'green');
    await addModule(page, 'Makeup');
    await field(page, 'Artist').fill('Atelier Ren');
    await addPhoto('Before', 'gray');
    await addPhoto('After', 'pink');
  });
  await page.goto('/character/new');
  await field(page, 'Name').fill('Hana');
  await addPhoto('Portraits', 'gold');
  await save(page, 'Hana');
  const photos = await storedPhotos(page);
  expect(Object.keys(photos)).toHaveLength(4);

  await page.goto('/settings');
  await button(page, 'Back up now').click();
  await expect(text(page, /^Last backup: .*no changes since$/)).toBeVisible();
  await openTab(page, 'Gallery');
  await itemLinks(page).click();
  await button(page, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect(text(page, 'No items yet')).toBeVisible();
  await page.goto('/deleted');
  await button(page, 'Remove all').click();
  await button(dialog(page), 'Remove for good').click();
  await expect.poll(async () => Object.keys(await storedPhotos(page))).toHaveLength(1);

  await page.goto('/settings');
  await button(page, /1 item Manual .* Only on this device$/).click();
  await button(dialog(page), /^Restore/).click();
  await button(dialog(page), 'Restore').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await openTab(page, 'Gallery');
  await expect(page.getByRole('main').locator('img')).toHaveJSProperty('naturalWidth', 300);
  await itemLinks(page).click();
  await expect(page.getByRole('group', { name: 'Makeup' }).getByText('Atelier Ren')).toBeVisible();
  expect(await storedPhotos(page)).toEqual(photos);

  await goBack(page);
  await openTab(page, 'Settings');
  const entries = unzipSync(readFileSync(await download(page, button(page, /^Save backup as file/))));
  for (const [id, bytes] of Object.entries(photos))
    expect(Buffer.from(entries[`photos/${id}.jpg`]!)).toEqual(bytes);
  await expect(text(page, /^Backup saved as doll-journal-/)).toBeVisible();
  await expect(text(page, 'Your journal is in the file that you saved')).toBeVisible();
});

test('a restore says what would be lost, and can be undone after a restart', async ({ page }) => {
  await seed(page, [{ name: 'Head' }]);
  await openTab(page, 'Settings');
  const json = await download(page, button(page, /^Export JSON/));
  await openTab(page, 'Gallery');
  await addItem(page, 'New wig', 'Wig');
  await page.goto('/settings');
  await upload(page, button(page, /^Restore from file/), json);
  await expect(dialog(page)).toContainText('1 record is not in this backup and would goNew wig');
  await button(dialog(page), 'Restore').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await page.reload();
  await button(page, /^Undo restore/).click();
  await button(dialog(page), 'Undo').click();
  await openTab(page, 'Gallery');
  await expect(itemLinks(page)).toHaveCount(2);
});

test("a newer app's backup is refused", async ({ page }) => {
  await page.goto('/settings');
  await upload(page, button(page, /^Restore from file/), {
    name: 'new.json',
    mimeType: 'application/json',
    buffer: Buffer.from('{"schemaVersion":3}'),
  });
  await expect(page.getByText('Update the app to restore this backup')).toBeVisible();
});

test('a banner leads to a folder, which then gets every backup in the documented layout', async ({
  page,
}) => {
  // The system's folder dialog cannot be driven, so a real folder of the browser's own answers for it.
  await page.addInitScript(() => {
    Object.assign(window, {
      showDirectoryPicker: async () =>
        (await navigator.storage.getDirectory()).getDirectoryHandle('picked', { create: true }),
    });
  });
  const namesInFolder = () =>
    page.evaluate(async () => {
      const picked = await (await navigator.storage.getDirectory()).getDirectoryHandle('picked');
      const names = await Array.fromAsync((await picked.getDirectoryHandle('backups')).keys());
      return names.map((name) => name.replace(/^[\w-]{36}/, 'id')).sort();
    });
  await seed(page, [{ name: 'Head' }, { name: 'Body' }, { name: 'Wig' }]);
  await button(page, 'Choose a folder').click();
  await expect(text(page, 'No backup has left this device yet')).toBeHidden();
  await openTab(page, 'Settings');
  await expect(text(page, 'Your journal is saved to your backup folder')).toBeVisible();
  // Before the manual backup, which sends on any automatic one that had begun: the folder then stands still.
  await page.getByRole('switch', { name: /^Automatic backup/ }).click();
  await expect(text(page, '1 change is only on this device')).toBeVisible();
  await button(page, 'Back up now').click();
  await expect(button(page, /3 items Manual .* Saved to your backup folder$/)).toBeEnabled();
  expect(new Set(await namesInFolder())).toEqual(new Set(['id.json', 'id.zip', 'index.json', 'photos']));

  const listed = button(page, /^.* items .* Saved to your backup folder$/);
  for (let left = (await namesInFolder()).filter((name) => name === 'id.zip').length; left > 0; left--) {
    await listed.first().click();
    await button(dialog(page), 'Delete').click();
    await button(dialog(page), 'Delete').click();
    await expect
      .poll(async () => (await namesInFolder()).filter((name) => name === 'id.zip'))
      .toHaveLength(left - 1);
    await expect(button(page, 'Back up now')).toBeEnabled();
  }
  await expect(text(page, 'No backup has left this device yet')).toBeVisible();
  expect(await namesInFolder()).toEqual(['index.json', 'photos']);
});
