import { readFileSync } from 'node:fs';
import { addItem, button, dialog, field, goBack, heading, itemLinks, radio, upload } from './support/app';
import { expectColour, handOver, jpegOf, storedPhotos, withCameraTags } from './support/pictures';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => page.goto('/'));

test('a photo with orientation 6 and GPS tags comes out upright with none, and other files are refused by name', async ({
  page,
}) => {
  const photo = await jpegOf(page, 'camera.jpg', { width: 3000, height: 2000 });
  const notes = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Not a picture') };
  await addItem(page, 'Head', 'Head', async () => {
    await upload(page, button(page, 'Add photos'), [
      notes,
      { ...photo, buffer: withCameraTags(photo.buffer) },
    ]);
    await expect(page.getByRole('alert')).toHaveText('“notes.jpg” is not a picture that can be read here.');
  });
  await page.reload();
  await button(page, 'Head: photo 1 of 1').click();
  const shown = await dialog(page)
    .locator('img')
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      const context = new OffscreenCanvas(1, 2).getContext('2d')!;
      context.drawImage(image, 0, 0, 1, 2);
      const [topRed, , , , bottomRed] = context.getImageData(0, 0, 1, 2).data;
      return [image.naturalWidth, image.naturalHeight, topRed! > bottomRed! + 100];
    });
  expect(shown).toEqual([1365, 2048, true]);
  expect(Object.values(await storedPhotos(page)).map((bytes) => bytes.includes('Exif'))).toEqual([false]);
});

test('an iPhone’s HEIC is read by a decoder that loads only then', async ({ page, context }) => {
  const decoderFiles: string[] = [];
  context.on('request', (request) => /hei[cf]/.test(request.url()) && decoderFiles.push(request.url()));
  await button(page, 'Add item').click();
  await upload(page, button(page, 'Add photos'), await jpegOf(page, 'head.jpg'));
  await expect(button(page, 'Photos: photo 1 of 1')).toBeVisible();
  expect(decoderFiles).toEqual([]);
  const buffer = readFileSync('test/fixtures/small.heic');
  await upload(page, button(page, 'Add photos'), [
    { name: 'cut.heic', mimeType: 'image/heic', buffer: buffer.subarray(0, 100) },
    { name: 'IMG_0001.HEIC', mimeType: 'image/heic', buffer },
  ]);
  await expectColour(button(page, 'Photos: photo 2 of 2'), [66, 50, 146]);
  await expect(page.getByRole('alert')).toHaveText('“cut.heic” is not a picture that can be read here.');
  expect(decoderFiles).not.toEqual([]);
});

test('a photo that could not be converted while the server was away can be added afterwards', async ({
  page,
  context,
  faults,
}) => {
  const photo = await jpegOf(page, 'head.jpg');
  await context.route(/convert-worker/, (route) => route.abort(), { times: 1 });
  await button(page, 'Add item').click();
  await upload(page, button(page, 'Add photos'), photo);
  await expect(page.getByRole('alert')).toContainText('head.jpg');
  faults.splice(0);
  await upload(page, button(page, 'Add photos'), photo);
  await expect(button(page, 'Photos: photo 1 of 1')).toBeVisible();
});

test('nine photos at most, which can be dropped on the Gallery, pasted, reordered and removed', async ({
  page,
}) => {
  const [tall, wide] = [await jpegOf(page, 'tall.jpg', { width: 100 }), await jpegOf(page, 'wide.jpg')];
  await expect(heading(page, 'No items yet')).toBeVisible();
  await handOver(page, 'drop', wide);
  await expect(button(page, 'Photos: photo 1 of 1')).toBeVisible();
  await handOver(page, 'paste', tall);
  await button(page, 'Photos: photo 2 of 2').click();
  await button(page, 'Move earlier').click();
  await expect(button(page, 'Photos: photo 1 of 2').locator('img')).toHaveJSProperty('naturalWidth', 100);
  await upload(page, button(page, 'Add photos'), Array(8).fill(wide));
  await expect(page.getByText('There is room for 9 photos, so 1 was left out.')).toBeVisible();
  await button(page, 'Photos: photo 9 of 9').click();
  await button(page, 'Remove photo').click();
  await expect(button(page, /^Photos: photo/)).toHaveCount(8);
});

test('"Add from photos" makes an item of each, and steps through naming them', async ({ page }) => {
  const photo = await jpegOf(page, 'wig.jpg');
  await button(page, 'More').click();
  await button(page, 'Add from photos').click();
  await radio(page, 'Wig').click();
  await upload(page, button(page, 'Choose photos'), [photo, photo]);
  await field(page, 'Name').fill('Blue wig');
  await button(page, 'Next').click();
  await expect(page.getByText('Item 2 of 2')).toBeVisible();
  await button(page, 'Name it later').click();
  await expect(heading(page, 'Gallery')).toBeVisible();
  expect((await itemLinks(page).allTextContents()).sort()).toEqual(['Blue wigOwned', 'Not named yetOwned']);
});

test('sharing gives the photo and a text without anything private', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const photo = await jpegOf(page, 'head.jpg');
  await addItem(page, 'Spring head', 'Head', () => upload(page, button(page, 'Add photos'), photo));
  await button(page, 'Share').click();
  await radio(page, 'For sale').click();
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Share with photo').click()]);
  expect([file.suggestedFilename(), await page.evaluate(() => navigator.clipboard.readText())]).toEqual([
    'doll.jpg',
    'For sale: Spring head',
  ]);
  await button(page, 'Close').click();
  await goBack(page);
  await expect(itemLinks(page).locator('img')).toHaveJSProperty('naturalWidth', 300);
});
