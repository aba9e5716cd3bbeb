import { readdirSync } from 'node:fs';
import { defineConfig, type OxlintOverride } from 'oxlint';

/**
 * In each list a folder may import only the folders before it, so folders can form no circle.
 * Every feature folder must be in its list.
 */
const SERVER_LAYERS = [
  'db',
  'providers',
  'jobs',
  'http',
  'pdf',
  'pages',
  'features',
  'demo',
  'cli',
];
const SERVER_FEATURES =
  `audit mail members uploads catalogue licenses orders sales boundaries guides
  area-editor catch-reports inspection sync sessions passes wallets sms receipts payouts payments
  accounts checkout issuing books sellers restore guests health`.split(/\s+/);
const CLIENT_LAYERS = ['platform', 'i18n', 'ui', 'data', 'features', 'app'];
const CLIENT_FEATURES = `shell species explore map area guides sign-in guests account seller books
  catches payments licenses checkout inspection sales payouts issuing area-editor operator
  root`.split(/\s+/);

const ONE_ICON = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import one icon: lucide-react-native/icons/NAME.',
};

function forbidImports(files: string, group: string[], message: string): OxlintOverride {
  const patterns = [{ group, message }];
  return {
    files: [`${files}/**`],
    rules: { 'no-restricted-imports': ['error', { paths: [ONE_ICON], patterns }] },
  };
}

/** A later override replaces an earlier one, so a feature's rule repeats that of its layer. */
function inOrder(
  root: string,
  layers: string[],
  features: string[],
  foreign: string[],
): OxlintOverride[] {
  const unlisted = readdirSync(`${import.meta.dirname}/${root}/features`).filter(
    (name) => !name.includes('.') && !features.includes(name),
  );
  if (unlisted.length > 0) throw new Error(`Add ${unlisted.join(', ')} to oxlint.config.ts.`);

  const after = (list: string[], name: string, alias: string): string[] =>
    list
      .slice(list.indexOf(name) + 1)
      .flatMap((later) => [`${alias}/${later}/**`, `../${later}/**`, `../../${later}/**`]);
  const above = (layer: string): string[] => [...foreign, ...after(layers, layer, '@')];
  const message = 'A folder imports only the folders that come before it in oxlint.config.ts.';
  return [
    forbidImports(root, foreign, message),
    ...layers.map((layer) => forbidImports(`${root}/${layer}`, above(layer), message)),
    ...features.map((feature) =>
      forbidImports(
        `${root}/features/${feature}`,
        [...above('features'), ...after(features, feature, '@/features')],
        message,
      ),
    ),
  ];
}

const NOT_ON_HERMES = [
  { property: 'formatToParts', message: 'Wrong on Hermes.' },
  ...['RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
    message: 'Missing on Hermes.',
  })),
];

export default defineConfig({
  plugins: ['eslint', 'typescript', 'unicorn', 'oxc', 'import', 'react', 'promise'],
  categories: { correctness: 'error' },
  rules: {
    eqeqeq: 'error',
    'import/no-cycle': 'error',
    'import/no-duplicates': 'error',
    'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
    'max-params': ['error', 4],
    'no-console': 'error',
    'no-nested-ternary': 'error',
    'react/rules-of-hooks': 'error',
    'typescript/explicit-function-return-type': ['error', { allowExpressions: true }],
    'typescript/no-explicit-any': 'error',
    'typescript/no-misused-promises': 'error',
    'typescript/no-non-null-assertion': 'error',
    'typescript/no-unsafe-type-assertion': 'error',
    'typescript/switch-exhaustiveness-check': [
      'error',
      { considerDefaultExhaustiveForUnions: true },
    ],
    'unicorn/filename-case': ['error', { case: 'kebabCase', ignore: ['^\\['] }],
  },
  overrides: [
    ...inOrder('server/src', SERVER_LAYERS, SERVER_FEATURES, ['../**/client/**']),
    ...inOrder('client/src', CLIENT_LAYERS, CLIENT_FEATURES, ['../**/server/**', 'node:*']),
    forbidImports(
      'domain/src',
      ['node:*', '**/server/**', '**/client/**', 'react*', 'expo*'],
      'The domain has no I/O and knows neither side.',
    ),
    {
      files: ['domain/src/**'],
      rules: {
        'no-restricted-properties': [
          'error',
          ...NOT_ON_HERMES,
          { object: 'Date', property: 'now', message: 'Pass `now` in.' },
          { property: 'lowercase', message: 'yup throws on what is not text. Use a transform.' },
        ],
      },
    },
    {
      files: ['client/**'],
      rules: {
        'no-restricted-properties': [
          'error',
          ...NOT_ON_HERMES,
          {
            object: 'Alert',
            property: 'alert',
            message: 'Does nothing on the web. Use useConfirm.',
          },
        ],
        'react/jsx-no-literals': [
          'error',
          { allowedStrings: ['·', '–', ':', '(', ')', '/', '×', '%'] },
        ],
      },
    },
    {
      files: ['server/src/cli/**', 'bin/**', 'scripts/**', 'bench/**', '*/scripts/**'],
      rules: { 'no-console': 'off' },
    },
    {
      files: ['**/*.test.ts', '**/*.test.tsx', '**/test/**', 'e2e/**', '**/*.js'],
      rules: {
        'no-restricted-imports': 'off',
        'no-restricted-properties': 'off',
        'react/jsx-no-literals': 'off',
        'typescript/explicit-function-return-type': 'off',
        'typescript/no-non-null-assertion': 'off',
        'typescript/no-unsafe-type-assertion': 'off',
      },
    },
  ],
});
