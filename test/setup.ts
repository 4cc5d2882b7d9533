import '@/locales/i18n';

// The app draws when its database answers, which no test can wrap in act().
const report = console.error;
console.error = (...parts) => String(parts[0]).includes('not wrapped in act') || report(...parts);

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('../node_modules/expo-sqlite/build/ExpoSQLite', () => jest.requireActual('./native-sqlite'));
jest.mock('../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {},
}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Seeing Node's Buffer, the decoder would take Expo's UTF-8-only TextDecoder for a whole one. A phone has no Buffer.
jest.mock('../node_modules/@exodus/bytes/fallback/platform.native.js', () => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  const asOnAPhone = jest.requireActual('../node_modules/@exodus/bytes/fallback/platform.native.js');
  Object.assign(globalThis, { Buffer });
  return asOnAPhone;
});

// Nothing is laid out here, so lists are told the size of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (width: number, height: number) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(390, 844),
    measureFirstChildLayout: sized(390, 844),
    measureItemLayout: sized(180, 80),
  };
});

// React Native defines it, and the charts rely on it.
Object.assign(globalThis, { self: globalThis });
