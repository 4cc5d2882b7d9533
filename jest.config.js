const { mkdtempSync, readdirSync, readFileSync, rmSync } = require('node:fs');
const { availableParallelism, tmpdir } = require('node:os');
const { join, parse } = require('node:path');

// Far from UTC and with daylight saving, where mistakes about days show.
process.env.TZ = 'America/Los_Angeles';

// Here, since a test file's hooks miss the folders of modules that it loads anew, and do not run if all is skipped.
process.env.TEST_FOLDER = mkdtempSync(join(tmpdir(), 'doll-journal-tests-'));
process.on('exit', () => rmSync(process.env.TEST_FOLDER, { recursive: true, force: true }));

// Each file in test/doubles stands in for the package of its name.
const doubles = readdirSync(`${__dirname}/test/doubles`).map((file) => [
  `^${parse(file).name}$`,
  `<rootDir>/test/doubles/${file}`,
]);

const UNCOMPILED_PACKAGES =
  '@wuba|echarts|zrender|@shopify/flash-list|@formatjs|@exodus|@zip.js|nanoid|saxen';

const testsThatDifferOnAndroid = readdirSync(`${__dirname}/src`, { recursive: true })
  .filter((file) => file.endsWith('.test.tsx'))
  .filter((file) => /\b(Platform|Android)\b/.test(readFileSync(`${__dirname}/src/${file}`, 'utf8')))
  .map((file) => `<rootDir>/src/${file}`);

function project(platform, own) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    displayName: platform,
    // Jest keeps compiled files by this id, which would otherwise come from the clone's path.
    id: `doll-journal-${own.displayName ?? platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      ...Object.fromEntries(doubles),
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@zip.js/(.*)$': '<rootDir>/node_modules/@zip.js/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['<rootDir>/test/transform.js', babelOptions],
      '\\.po$': '<rootDir>/test/po-transform.js',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNCOMPILED_PACKAGES}|`),
    ),
    ...own,
  };
}

module.exports = {
  // The first test of a file also pays for compiling what it imports lazily.
  testTimeout: 300_000,
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    // The rules need nothing of React Native.
    project('ios', {
      displayName: 'domain',
      testMatch: ['<rootDir>/src/domain/**/*.test.ts'],
      setupFiles: [],
      setupFilesAfterEnv: ['<rootDir>/src/locales/i18n.ts'],
    }),
    project('ios', {
      testMatch: ['**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['/src/domain/.*\\.test\\.ts$'],
    }),
    project('android', { testMatch: testsThatDifferOnAndroid }),
  ],
};
