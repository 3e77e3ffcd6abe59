module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: [
    '@lingui/babel-plugin-lingui-macro',
    // Jest runs CommonJS, where import() does not work.
    ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
  ],
});
