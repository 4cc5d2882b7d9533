import Constants from 'expo-constants';
import { deviceName as givenName, modelName, osName, osVersion } from 'expo-device';
import { Platform } from 'react-native';
import { deviceLocale } from './region';

export const appVersion: string = Constants.expoConfig?.version ?? '';

/** Empty unless the build was given one. */
export const feedbackAddress: string = Constants.expoConfig?.extra?.feedbackAddress ?? '';

// Some Android phones give their build's fingerprint as the name.
const systemName = Platform.OS === 'android' ? 'Android' : osName;

export const describeDevice = (): string =>
  [
    `${Constants.expoConfig?.name} ${appVersion} (${Platform.OS})`,
    modelName,
    `${systemName} ${osVersion ?? ''}`.trim(),
    deviceLocale,
  ]
    .filter(Boolean)
    .join('\n');

/** Names this device in its backups. A browser has no name of its own. */
export const deviceName: string = (givenName ?? modelName ?? `Browser (${osName})`).slice(0, 80);
