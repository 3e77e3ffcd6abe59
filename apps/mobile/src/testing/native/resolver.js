const resolve = require('react-native-reanimated/jest/resolver');
const { isNodeOnly } = require('./node-only');

/** Jest prefers a library's build for Node. The app must get the build that Metro gives a phone. */
module.exports = (request, options) => {
  if (isNodeOnly(options.basedir)) return resolve(request, options);
  const conditions = options.conditions?.filter((condition) => condition !== 'node');
  return resolve(request, { ...options, conditions });
};
