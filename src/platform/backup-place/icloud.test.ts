import Constants from 'expo-constants';
import { phone } from '@test/doubles/expo-file-system';
import { icloud } from '@test/doubles/react-native-cloud-storage';
import { readText } from '../files/types';
import { backupPlace } from './index.ios';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasICloud: true } } }));

afterEach(jest.useRealTimers);

describe.each(['3.1.0', '3.1.1'] as const)("with the library's %s, another device's files", (version) => {
  async function connect() {
    phone.wipe();
    icloud.wipe();
    icloud.version = version;
    const folder = (await backupPlace.connect())!;
    for (const name of ['a.json', 'a.zip', 'b.zip']) await folder.write(name, name);
    icloud.evict();
    return folder;
  }

  it('are listed, read side by side and removed', async () => {
    const folder = await connect();
    await folder.remove('a.json');
    expect(await folder.list()).toEqual(['a.zip', 'b.zip']);
    const files = [await folder.open('a.zip'), await folder.open('b.zip')];
    expect(await Promise.all(files.map(readText))).toEqual(['a.zip', 'b.zip']);
  });

  it('are given up on while offline', async () => {
    const folder = await connect();
    icloud.isOnline = false;
    jest.useFakeTimers();
    const cancel = new AbortController();
    const outcomes: string[] = [];
    for (const opening of [folder.open('a.json'), folder.open('a.zip', cancel.signal)])
      opening.catch((error) => outcomes.push(error.message));
    await jest.advanceTimersByTimeAsync(11_000);
    expect(outcomes).toEqual(['a.json has not arrived from iCloud']);
    cancel.abort();
    await jest.advanceTimersByTimeAsync(1000);
    expect(outcomes[1]).toBe('a.zip has not arrived from iCloud');
    expect(jest.getTimerCount()).toBe(0);
  });
});

it('a build without iCloud has no place for backups, and is not in trouble for that', async () => {
  Constants.expoConfig!.extra!.hasICloud = false;
  jest.resetModules();
  jest.doMock('expo-constants', () => Constants);
  const place: typeof backupPlace = jest.requireActual('./index.ios').backupPlace;
  expect([place.kind, place.choose, await place.connect()]).toEqual(['folder', undefined, null]);
});
