// Compiles for Jest, under a cache key that names no folder, so that all clones on a machine share the work.
const babelJest = require('babel-jest');
const { transformSync } = require('esbuild');
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { relative } = require('node:path');
const { devDependencies } = require('../package.json');

const sha1 = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');
const toolchain = sha1(
  Object.entries(devDependencies).filter(([name]) => /babel|esbuild|^jest|worklets/.test(name)),
  ['../babel.config.js', '../lingui.config.js', __filename].map((file) =>
    readFileSync(require.resolve(file)),
  ),
);

/** Large libraries that only need to become CommonJS, which esbuild does many times faster than Babel. */
const PLAIN_MODULES =
  /node_modules.(echarts|zrender|@zip\.js|@formatjs|expo-router.build|expo.virtual|react-native.Libraries.Renderer.implementations).+\.js$/;

exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer(options);
  const forEsbuild = {
    format: 'cjs',
    loader: 'jsx',
    jsx: 'automatic',
    supported: { 'dynamic-import': false, 'import-meta': false },
    define: { 'process.env.EXPO_OS': JSON.stringify(options.caller.platform) },
  };
  return {
    getCacheKey: (source, path, { config, instrument }) =>
      sha1(toolchain, JSON.stringify(options), instrument, relative(config.rootDir, path), source),
    process(source, path, context) {
      if (PLAIN_MODULES.test(path)) return { code: transformSync(source, forEsbuild).code };
      const compiled = babel.process(source, path, context);
      // A library's source map is twice its size, and would be read again by every test file.
      if (path.includes('node_modules'))
        return { code: compiled.code.replace(/\n\/\/# sourceMappingURL=.*$/, '') };
      return compiled;
    },
  };
};
