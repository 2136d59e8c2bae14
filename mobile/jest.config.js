const path = require('node:path');

const lucideIcons = path.join(path.dirname(require.resolve('lucide-react-native')), 'icons');

/** Packages that ship sources Node cannot run as they are. */
const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@rnmapbox',
  '@shopify/flash-list',
];

const SCRIPTS = '\\.[jt]sx?$';

/** Worklets are mocked and libraries have no class names, so those slow plugins can skip them. */
const FOR_LIBRARIES = {
  configFile: false,
  babelrc: false,
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
};

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, options] = preset.transform[SCRIPTS];
  return {
    ...preset,
    displayName: platform,
    transform: {
      [`/node_modules/.+${SCRIPTS}`]: [babelJest, { ...options, ...FOR_LIBRARIES }],
      ...preset.transform,
    },
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    // The config plugins run in Node, and are tested there.
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/plugins/'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/testing/emptyStylesheet.ts',
      '^lucide-react-native/icons/(.*)$': `${lucideIcons}/$1.js`,
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  // A suite's first test also pays for compiling the screens it opens.
  testTimeout: 180_000,
};
