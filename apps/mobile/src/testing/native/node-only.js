const NODE_ONLY =
  /\.test\.tsx?$|\/src\/(.+\/)?testing\b|^node:|\/node_modules\/(@?jest|@?msw|@sinonjs|@testing-library|expect|pretty-format|rettime)/;

/** Whether a path is of a test, a stand-in or one of their tools, none of which runs on a phone. */
exports.isNodeOnly = (path) => NODE_ONLY.test(path);
