const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');
config.resolver.sourceExts.push('po');

/** Packages that the web build takes through a module of ours, which says why. */
const WEB_REPLACEMENTS = new Map([
  ['arktype', path.join(__dirname, 'src/platform/arktype.web.ts')],
]);

config.resolver.resolveRequest = (context, name, platform) => {
  const filePath = platform === 'web' && WEB_REPLACEMENTS.get(name);
  return filePath && filePath !== context.originModulePath
    ? { type: 'sourceFile', filePath }
    : context.resolveRequest(context, name, platform);
};

module.exports = config;
