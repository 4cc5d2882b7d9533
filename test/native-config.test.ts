import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XML } from 'expo/config-plugins';
import { LANGUAGES } from '@/domain/settings';
import { scripts } from '../package.json';

const expo = (command: string, settings: object = {}) =>
  JSON.parse(
    execSync(`npx ${command} --json`, {
      env: { ...process.env, EXPO_OFFLINE: '1', ...settings },
      maxBuffer: 2 ** 26,
    }).toString(),
  );

const config = expo('expo config --type introspect');
const { ios, android } = config._internal.modResults;
const [application] = android.manifest.manifest.application;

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

it('needs no entitlement at all when built without iCloud', () => {
  const { _internal, extra } = expo('expo config --type introspect', { ICLOUD: 'off' });
  expect(_internal.modResults.ios.entitlements).toEqual({});
  expect([config.extra.hasICloud, extra.hasICloud]).toEqual([true, false]);
});

it("takes an iCloud library that finds other devices' files, before a local build and one on EAS", () => {
  expect(scripts.preios).toMatch(/^npm install .* react-native-cloud-storage@3\.1\.1$/);
  expect(scripts['eas-build-pre-install']).toBe('npm run preios');
});

it('has the scene manifest that iOS 27 demands', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
});

it("keeps Android's activity through a change of text or display size", () => {
  expect(application.activity[0].$['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining(['fontScale', 'density', 'fontWeightAdjustment', 'orientation', 'uiMode']),
  );
});

describe("Android's own backup", () => {
  type Rules = { include: { $: Record<string, string> }[] };
  const DATABASE = ['SQLite/journal.db', 'SQLite/journal.db-wal', 'SQLite/journal.db-journal'];
  const pathsOf = ({ include }: Rules, flags?: string) =>
    include.filter(({ $ }) => $.requireFlags === flags).map(({ $ }) => `${$.domain}:${$.path}`);
  const read = (attribute: string, folder: string): Promise<any> =>
    XML.parseXMLAsync(
      readFileSync(`plugins/android-res/${application.$[attribute].replace('@xml', folder)}.xml`, 'utf8'),
    );

  it('is on', () => expect(application.$['android:allowBackup']).toBe('true'));

  it('takes the database alone, encrypted, and a transfer takes everything', async () => {
    const rules = (await read('android:dataExtractionRules', 'xml'))['data-extraction-rules'];
    const [cloud] = rules['cloud-backup'];
    expect(cloud.$).toEqual({ disableIfNoEncryptionCapabilities: 'true' });
    expect(pathsOf(cloud)).toEqual(DATABASE.map((path) => `file:${path}`));
    expect(pathsOf(rules['device-transfer'][0])).toEqual(['file:.']);
  });

  it('does the same on Android 9 to 11', async () => {
    const rules = (await read('android:fullBackupContent', 'xml-v28'))['full-backup-content'];
    expect(pathsOf(rules, 'clientSideEncryption')).toEqual(DATABASE.map((path) => `file:${path}`));
    expect(pathsOf(rules, 'deviceToDeviceTransfer')).toEqual(['file:.']);
    expect(pathsOf(rules)).toEqual([]);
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
