const expo = require('eslint-config-expo/flat');
const lingui = require('eslint-plugin-lingui');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const { readdirSync } = require('node:fs');

/** A folder of src may import only from those after it. */
const LAYERS = [
  'app',
  'screens',
  'features',
  'components',
  'ui',
  'state',
  'backup',
  'spreadsheet',
  'journal',
  'storage',
  'domain',
  'platform',
  'locales',
];
const WITHOUT_REACT = LAYERS.slice(LAYERS.indexOf('backup'), LAYERS.indexOf('platform'));

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((above) => `src/${above}`),
    message: 'Imports run down the layers, never up.',
  })),
  { target: 'src', from: 'test', message: 'Only tests use the helpers of tests.' },
  {
    target: 'src/ui',
    from: LAYERS.slice(LAYERS.indexOf('state'), LAYERS.indexOf('domain')).map((below) => `src/${below}`),
    message: 'The kit knows nothing about dolls.',
  },
  {
    target: 'src/ui',
    from: 'src/domain',
    except: ['days.ts', 'memoize.ts', 'text.ts'],
    message: 'The kit knows nothing about dolls.',
  },
  ...readdirSync(`${__dirname}/src/features`).map((feature) => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature],
    message: 'No feature imports another. Share it through components, or join them in screens.',
  })),
];

const HEAVY_ROOTS = ['lucide-react-native', 'date-fns', 'echarts', '@wuba/react-native-echarts'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import the single part: the root brings in the whole package.',
  }),
);

const UNMASKED_AMOUNTS = {
  name: '@/domain/money/amounts',
  importNames: ['formatAmount', 'formatBareAmount', 'toDecimal'],
  message: 'A screen writes amounts with useMoney, which obeys "Hide prices".',
};

const notInHermes = (what) => ({ ...what, message: 'Hermes lacks this. Use it only in a .web file.' });
const MISSING_INTL = [
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'ListFormat',
  'DisplayNames',
  'Locale',
  'supportedValuesOf',
];
const MISSING_GLOBALS = [
  'crypto',
  'WebAssembly',
  'CompressionStream',
  'DecompressionStream',
  'Blob',
  'document',
  'window',
];
const PARSED_BY_ENGINE = [
  'MemberExpression[object.name="Date"][property.name="parse"]',
  'NewExpression[callee.name="Date"][arguments.length=1] > .arguments:not(Literal[value>=0], BinaryExpression, [callee.name=/^(timeOf|Number)$/], [callee.object.name="Date"])',
].map((selector) => ({
  selector,
  message:
    'Hermes reads month 25 as a date. Use timeOf from domain/days for a text, and Number() around a time.',
}));
const LIST_THAT_TAKES_A_TAP = {
  selector:
    'JSXOpeningElement[name.name=/^(FlashList|FlatList|ScrollView)$/]:not(:has(> JSXAttribute[name.name="keyboardShouldPersistTaps"]))',
  message: 'Add keyboardShouldPersistTaps="handled", or the first tap only closes the keyboard.',
};
const SPACE_OUTSIDE_TEXT = {
  selector:
    ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > JSXExpressionContainer > Literal[value=" "]',
  message: 'A phone cannot draw text outside a Text, not even a space.',
};
const TESTS = ['**/*.test.*'];

module.exports = defineConfig(
  { ignores: ['dist', '.cache', '.expo', 'ios', 'android', 'test-results'] },
  expo,
  {
    files: ['*.js', 'test/*.js', '{bin,scripts,plugins,bench}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    rules: {
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/namespace': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { lingui },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', { paths: HEAVY_ROOTS }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'lingui/t-call-in-function': 'error',
      'lingui/no-expression-in-message': 'error',
      'no-restricted-syntax': [
        'error',
        ...PARSED_BY_ENGINE,
        LIST_THAT_TAKES_A_TAP,
        SPACE_OUTSIDE_TEXT,
        ...['JSXText', 'JSXAttribute[name.name=/label|title|message|detail|hint|placeholder/] > Literal'].map(
          (node) => ({
            selector: `${node}[value=/[A-Za-z]/]`,
            message: 'Words for the collector go through Lingui.',
          }),
        ),
      ],
    },
  },
  // Imports run down the layers, so a cycle lies within one. Following them any further takes minutes.
  LAYERS.map((layer) => ({
    files: [`src/${layer}/**/*.{ts,tsx}`],
    ignores: TESTS,
    settings: { 'import/ignore': ['node_modules', `^(?!.*src.${layer}.)`] },
  })),
  {
    files: ['src/{features,components}/**/*.tsx'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { paths: [...HEAVY_ROOTS, UNMASKED_AMOUNTS] }] },
  },
  {
    files: WITHOUT_REACT.map((layer) => `src/${layer}/**/*.ts`),
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [...HEAVY_ROOTS, 'react', 'react-native', 'expo-router', 'zustand'] },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => notInHermes({ name }))],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'formatToParts' },
          { property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          ...MISSING_INTL.map((property) => ({ object: 'Intl', property })),
        ].map(notInHermes),
      ],
    },
  },
);
