const { readdirSync } = require('node:fs');
const { availableParallelism } = require('node:os');
const { parse } = require('node:path');

// Far from UTC and with daylight saving, where mistakes about days show.
process.env.TZ = 'America/Los_Angeles';

// Each file in test/doubles stands in for the package of its name.
const doubles = readdirSync(`${__dirname}/test/doubles`).map((file) => [
  `^${parse(file).name}$`,
  `<rootDir>/test/doubles/${file}`,
]);

const UNCOMPILED_PACKAGES = '@wuba|echarts|zrender|@shopify/flash-list|@formatjs|@exodus|@zip.js|nanoid';

function project(platform, extensions) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: extensions.map((extension) => `**/*.test.${extension}`),
    cacheDirectory: '<rootDir>/.cache/jest',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      ...Object.fromEntries(doubles),
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@zip.js/(.*)$': '<rootDir>/node_modules/@zip.js/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transform: { ...preset.transform, '\\.po$': '<rootDir>/test/po-transform.js' },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNCOMPILED_PACKAGES}|`),
    ),
  };
}

module.exports = {
  // The first test of a file also pays for compiling what it imports lazily.
  testTimeout: 300_000,
  maxWorkers: Math.min(4, availableParallelism()),
  // Screens run under both presets, the rest under one.
  projects: [project('ios', ['ts', 'tsx']), project('android', ['tsx'])],
};
