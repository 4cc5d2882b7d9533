import { File, Paths } from '@test/doubles/expo-file-system';
import { toJpeg } from './convert';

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
