import { picker } from '@test/doubles/expo-image-picker';
import { pickPictures } from './picker';

it('counts the camera as denied where it is refused the storage that it asks for', async () => {
  picker.allowsStorage = false;
  expect(await pickPictures('camera', 1)).toBe('denied');
});
