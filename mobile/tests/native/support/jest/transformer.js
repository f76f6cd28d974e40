const babelJest = require('babel-jest');
const { LAUNCH_GLOBALS, loadsPerLaunch } = require('./launchScope');

/** Jest's require() stands in for import(), which Metro would compile away too. */
const importAsRequire = ({ template }) => ({
  visitor: {
    CallExpression(path) {
      if (path.node.callee.type !== 'Import') return;
      const [name] = path.node.arguments;
      path.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${name}))`);
    },
  },
});

// A module's code becomes a function, which appProcess.ts can take and call once per launch.
// Required in the ordinary way, the module runs at once with the ordinary globals.
const PREFIX = `(run => globalThis.takeModule ? globalThis.takeModule(run, require) : run(module, exports, require, globalThis))((module, exports, require, { ${LAUNCH_GLOBALS} }) => { (function () {`;
const SUFFIX = '\n}).call(exports); });';

exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer({ ...options, plugins: [importAsRequire] });
  return {
    getCacheKey: (source, file, config) =>
      babel.getCacheKey(loadsPerLaunch(file) ? PREFIX + source : source, file, config),
    process(source, file, config) {
      const result = babel.process(source, file, config);
      return loadsPerLaunch(file) ? { ...result, code: PREFIX + result.code + SUFFIX } : result;
    },
  };
};
