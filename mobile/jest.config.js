const { PER_LAUNCH_PACKAGES } = require('./tests/native/support/jest/launchScope');

const SUPPORT = '<rootDir>/tests/native/support/jest';
const SCRIPTS = '\\.[jt]sx?$';
const UNTRANSPILED_PACKAGES = [
  ...PER_LAUNCH_PACKAGES,
  ...['@?react-native', '@?expo', 'standard-navigation', '@noble', 'hpke', '@panva', 'uuid'],
  ...['immer', '@reduxjs', 'react-redux'],
];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const { [SCRIPTS]: babel, ...assets } = preset.transform;
  return {
    ...preset,
    testMatch: ['<rootDir>/tests/native/**/*.test.{ts,tsx}'],
    roots: ['<rootDir>/tests/native'],
    setupFiles: [`${SUPPORT}/keepNodeGlobals.js`, ...preset.setupFiles],
    setupFilesAfterEnv: [`${SUPPORT}/setup.ts`],
    transform: { ...assets, '\\.([cm]?js|jsx|tsx?)$': [`${SUPPORT}/transformer.js`, babel[1]] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')}|.*\\.mjs$)`],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      // The source that Metro takes. In the CommonJS build, Babel cannot find the worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      // The server's side of a test needs Node's build of ws, not the stub for apps.
      '^ws$': require.resolve('ws'),
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
