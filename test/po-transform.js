// Does for Jest what Lingui's transformer does for Metro: a catalog becomes a module of its messages.
const { format } = require('../lingui.config');

exports.process = (source) => {
  const messages = Object.entries(format.parse(source)).map(([id, { translation }]) => [id, translation]);
  return { code: `exports.messages = ${JSON.stringify(Object.fromEntries(messages))};` };
};
