const { formatter } = require('@lingui/format-po');

module.exports = {
  locales: ['zh-Hans', 'ja'],
  catalogs: [{ path: 'src/locales/{locale}', include: ['src'], exclude: ['**/*.test.*'] }],
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
  orderBy: 'message',
};
