module.exports = (api) => {
  api.cache.forever();
  return { presets: ['babel-preset-expo'], plugins: ['@lingui/babel-plugin-lingui-macro'] };
};
