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

function project(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babel, options] = transform['\\.[jt]sx?$'];
  // Metro turns `import()` into a call of its own. Jest needs it turned into `require`.
  const compile = [babel, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['src', 'test'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: { '\\.[jt]sx?$': compile, '\\.mjs$': compile },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    setupFilesAfterEnv: [path.join(__dirname, 'test/setup.ts')],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
