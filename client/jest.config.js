const path = require('node:path');

/** Packages that ship only as ES modules or as uncompiled React Native source. */
const UNCOMPILED = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'lucide-react-native',
  '@maplibre',
  '@stripe/stripe-react-native',
  '@noble',
  '@scure',
  'dinero.js',
  'geolib',
  'github-slugger',
  'marked',
  'ofetch',
  'supercluster',
  'kdbush',
  'uqr',
];

const COMPILE_LIBRARY = path.join(__dirname, 'test/compile-library.ts');

function project(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babel, options] = transform['\\.[jt]sx?$'];
  // Metro turns `import()` into a call of its own. Jest needs it turned into `require`.
  const plugins = ['@babel/plugin-transform-dynamic-import'];
  // As Metro compiles for a phone. Jest's default is an older engine, which needs more rewriting.
  const caller = { ...options.caller, engine: 'hermes' };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['src', 'test'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: {
      // Only Babel can strip React Native's Flow types, and hoist the preset's `jest.mock` calls.
      '/node_modules/(?!@?react-native/|jest-expo/).*\\.(m?js|tsx?)$': [
        COMPILE_LIBRARY,
        { platform },
      ],
      '\\.[jt]sx?$': [babel, { ...options, plugins, caller }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join('|')})`,
      // React's renderer is compiled already, and is the largest file of all.
      '/react-native/Libraries/Renderer/implementations/',
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    setupFilesAfterEnv: [path.join(__dirname, 'test/setup.ts')],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
