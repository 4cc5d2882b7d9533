const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { version } = require('./package.json');

const config = getDefaultConfig(__dirname);
const inModules = (file) => ({ type: 'sourceFile', filePath: path.join(__dirname, 'node_modules', file) });

// These are written into the browser's bundle, and Metro's cache would not notice that they changed.
config.cacheVersion = `${version} ${process.env.FEEDBACK_ADDRESS ?? ''}`;

// SQLite in the browser, and the translations.
config.resolver.assetExts.push('wasm');
config.resolver.sourceExts.push('po');
config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');

// A module runs when it is first used, not when the app starts. Each use then looks it up, which is too slow for
// the code that loops over all records.
const LOOPING = ['domain', 'storage', 'backup', 'spreadsheet', 'features/spreadsheets'].flatMap((name) => {
  const folder = path.join(__dirname, 'src', name);
  return readdirSync(folder, { recursive: true }).map((file) => [path.join(folder, file), true]);
});
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList: Object.fromEntries(LOOPING) } },
});

config.resolver.resolveRequest = (context, name, platform) => {
  // ECharts pins a tslib whose entry Metro cannot load.
  if (name === 'tslib') return inModules('tslib/tslib.es6.js');
  // Metro would take its CommonJS file, which brings a second copy of react-hook-form.
  if (name === '@hookform/resolvers/yup') return inModules('@hookform/resolvers/yup/dist/yup.mjs');
  // The package's exports name only the native file.
  if (name === '@wuba/react-native-echarts/svgChart' && platform === 'web') {
    return inModules('@wuba/react-native-echarts/lib/module/svg/svgChart.web.js');
  }
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
