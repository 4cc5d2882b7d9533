import { reloadAppAsync } from 'expo';
import { picker } from '@test/doubles/expo-image-picker';
import { pickPictures, recoverPictures } from './picker';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

beforeEach(() => void jest.mocked(reloadAppAsync).mockClear());

it('counts the camera as denied where it is refused the storage that it asks for', async () => {
  picker.allowsStorage = false;
  expect(await pickPictures('camera', 1)).toBe('denied');
});

describe('once Android has made the activity anew, the app is loaded again', () => {
  it.each(['library', 'camera'] as const)('where the %s refuses', async (origin) => {
    Object.assign(picker, { allowsStorage: true, isUnregistered: true });
    expect(await pickPictures(origin, 1)).toEqual([]);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  it('where the picker that was open never answered, but not for a double tap', async () => {
    Object.assign(picker, { isUnregistered: false, endsApp: true });
    void pickPictures('library', 1);
    await pickPictures('library', 1);
    expect(reloadAppAsync).not.toHaveBeenCalled();
    await recoverPictures();
    await pickPictures('library', 1);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});
