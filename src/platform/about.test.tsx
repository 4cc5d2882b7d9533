import { Platform } from 'react-native';
import { describeDevice } from './about';

jest.mock('expo-device', () =>
  jest.requireActual('react-native').Platform.select({
    ios: { osName: 'iPadOS', osVersion: '18.1' },
    android: { osName: 'POCO/vayu:11/release-keys', osVersion: '11' },
  }),
);

it('names the system, not its build', () => {
  expect(describeDevice().split('\n')).toContain(
    Platform.select({ ios: 'iPadOS 18.1', android: 'Android 11' }),
  );
});
