import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '@/domain/settings';

const expo = (command: string) =>
  JSON.parse(
    execSync(`npx ${command} --json`, {
      env: { ...process.env, EXPO_OFFLINE: '1' },
      maxBuffer: 2 ** 26,
    }).toString(),
  );

const config = expo('expo config --type introspect');
const { ios, android } = config._internal.modResults;

it('gives the iOS app its iCloud container and no push', () => {
  const containers = [`iCloud.${config.ios.bundleIdentifier}`];
  expect(ios.entitlements).toEqual({
    'com.apple.developer.icloud-container-identifiers': containers,
    'com.apple.developer.ubiquity-container-identifiers': containers,
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.icloud-container-environment': 'Production',
  });
});

it('shows the container in Files', () => {
  expect(ios.infoPlist.NSUbiquitousContainers[`iCloud.${config.ios.bundleIdentifier}`]).toMatchObject({
    NSUbiquitousContainerIsDocumentScopePublic: true,
  });
});

it('explains the camera and the photos, and asks for no microphone', () => {
  expect(ios.infoPlist).toMatchObject({
    NSCameraUsageDescription: expect.stringContaining('dolls'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('dolls'),
    NSPhotoLibraryAddUsageDescription: expect.stringContaining('share'),
  });
  expect(Object.keys(ios.infoPlist)).not.toContain('NSMicrophoneUsageDescription');
});

it.each(LANGUAGES.filter((language) => language !== 'system'))(
  'has each permission text in %s',
  (language) => {
    expect(Object.keys(config.locales[language].ios)).toEqual(Object.keys(config.locales.en.ios));
  },
);

it('asks Android for no microphone and no exact alarms', () => {
  const permissions: Record<string, string>[] = android.manifest.manifest['uses-permission'].map(
    (entry: { $: object }) => entry.$,
  );
  const asked = permissions
    .filter((permission) => permission['tools:node'] !== 'remove')
    .map((permission) => permission['android:name']);
  expect(asked.join()).not.toMatch(/RECORD_AUDIO|EXACT_ALARM/);
  expect(permissions).toContainEqual({
    'android:name': 'android.permission.RECORD_AUDIO',
    'tools:node': 'remove',
  });
});

it('links no Android library that would add exact alarms to the manifest', () => {
  type Project = { sourceDir: string };
  const { modules } = expo('expo-modules-autolinking resolve --platform android');
  const { dependencies } = expo('expo-modules-autolinking react-native-config --platform android');
  const projects: Project[] = [
    ...modules.flatMap((module: { projects?: Project[] }) => module.projects ?? []),
    ...Object.values<{ platforms: { android: Project } }>(dependencies).map(
      ({ platforms }) => platforms.android,
    ),
  ];
  const manifests = projects
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
  const named = manifests.flatMap(
    (path) => readFileSync(path, 'utf8').match(/android\.permission\.\w+/g) ?? [],
  );
  expect(named).toContain('android.permission.POST_NOTIFICATIONS');
  expect(named.join()).not.toContain('EXACT_ALARM');
});

it('links the native libraries, although they are development dependencies', () => {
  const { modules } = expo('expo-modules-autolinking resolve --platform apple');
  const { dependencies } = expo('expo-modules-autolinking react-native-config --platform ios');
  expect([
    ...modules.map((module: { packageName: string }) => module.packageName),
    ...Object.keys(dependencies),
  ]).toEqual(
    expect.arrayContaining([
      'expo-sqlite',
      'expo-notifications',
      'react-native-cloud-storage',
      'react-native-svg',
    ]),
  );
});
