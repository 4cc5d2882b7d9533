import { File, Paths, phone } from '@test/doubles/expo-file-system';
import { decoder, unreleased } from '@test/doubles/expo-image-manipulator';
import { toJpeg } from './convert';

beforeEach(phone.wipe);

it.each([
  ["removes the picker's copy of a picture", Paths.cache, '4000x3000', false],
  ["removes the picker's copy of what is no picture", Paths.cache, '%PDF', false],
  ["leaves the journal's own photo", Paths.document, '2048x1536', true],
])('converting %s', async (_, folder, content, stays) => {
  const file = new File(folder, 'photo.jpg');
  file.write(content);
  await Promise.allSettled([toJpeg(file.uri, 560)]);
  expect(file.exists).toBe(stays);
});

async function convert(name: string, content: string) {
  const file = new File(Paths.cache, name);
  file.write(content);
  const { bytes } = await toJpeg(file.uri, 2048);
  expect([Paths.cache.list(), decoder.cached, unreleased.size]).toEqual([[], [], 0]);
  return new TextDecoder().decode(bytes);
}

it('never decodes a 48-megapixel photo whole', async () => {
  decoder.peak = 0;
  expect(await convert('large.heic', '8064x6048')).toBe('2048x1536');
  expect(decoder.peak).toBe(2048 * 1536);
});

it.each([
  ['puts a cut-out on white, on Android too', 'a.png', '61x40 transparent', '61x40 on white'],
  ['leaves a screenshot as it is', 'a.png', '300x200', '300x200'],
  ['takes the first frame of an animation', 'a.gif', '60x40 animated', '60x40 animated'],
])('%s', async (_, name, content, jpeg) => {
  expect(await convert(name, content)).toBe(jpeg);
});
