// Kysely and zip.js each hold an import(variable) that is never reached, and that Hermes cannot compile.
const withoutComputedImports = ({ template }) => ({
  visitor: {
    CallExpression(path, { filename }) {
      const {
        callee,
        arguments: [specifier],
      } = path.node;
      if (callee.type !== 'Import' || specifier.type === 'StringLiteral') return;
      if (!/node_modules[\\/](kysely|@zip\.js)[\\/]/.test(filename)) return;
      path.replaceWith(
        template.expression.ast`Promise.reject(new Error('A computed import cannot be bundled'))`,
      );
    },
  },
});

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: [
    // The English messages stay in the bundle, so that language needs no catalog.
    ['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }],
    api.env('test') ? 'dynamic-import-node' : withoutComputedImports,
  ],
});
