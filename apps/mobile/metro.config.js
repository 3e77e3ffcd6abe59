const { getDefaultConfig } = require('expo/metro-config');
const { checkPhoneServer } = require('./scripts/phone-server');

const config = getDefaultConfig(__dirname);

config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');
config.resolver.sourceExts.push('po');

// A release has the address written into its code, so a new address must not reuse cached code.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
config.cacheVersion += serverUrl;

// Only the resolver learns which platform is being built. It resolves everything as Metro would.
config.resolver.resolveRequest = (context, name, platform) => {
  if (platform !== 'web' && name === '@/platform/runtime/server-url')
    checkPhoneServer(serverUrl, context);
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
