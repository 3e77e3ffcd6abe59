/** Makes `lazyScreen(() => import(x))` a `require(x)`, so that a phone draws the screen at once. */
function requireLazyScreens({ types }) {
  const CallExpression = ({ node }) => {
    if (!['lazyScreen', 'lazyPart'].includes(node.callee.name)) return;
    const [load] = node.arguments;
    const source = load.body.source ?? load.body.arguments[0];
    load.body = types.callExpression(types.identifier('require'), [source]);
  };
  return { visitor: { Program: (program) => program.traverse({ CallExpression }) } };
}

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: [
    '@lingui/babel-plugin-lingui-macro',
    ...(api.caller((caller) => caller?.platform === 'web') ? [] : [requireLazyScreens]),
    // Jest runs CommonJS, where import() does not work.
    ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
  ],
});
