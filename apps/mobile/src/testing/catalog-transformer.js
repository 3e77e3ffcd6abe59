const { createCompiledCatalog } = require('@lingui/cli/api');
const { formatter } = require('@lingui/format-po');

/** Does for Jest what Lingui's Metro transformer does for the app. */
exports.process = (source, filename) => {
  const catalog = formatter().parse(source, { locale: 'en', sourceLocale: 'en', filename });
  const messages = Object.fromEntries(
    Object.entries(catalog).map(([id, entry]) => [id, entry.translation]),
  );
  return { code: createCompiledCatalog('en', messages, { namespace: 'cjs' }).source };
};
