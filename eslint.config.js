const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];

/** Imports run one way; `docs/architecture.md` has the table. */
function layer(files, folders, packages = []) {
  const patterns = [
    ...folders.map((folder) => ({
      regex: `^(@/|(\\.\\./)+)${folder}(/|$)`,
      message: `This folder may not import ${folder}.`,
    })),
    ...packages.map((name) => ({ regex: `^${name}`, message: 'This folder may not use that package.' })),
  ];
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const TOOLING = ['dev', 'test', 'bench'];
const NOT_FOR_APP = [...TOOLING, 'server'];

const MISSING_IN_HERMES = [
  {
    selector: 'MemberExpression[property.name=/^(toSorted|formatToParts)$/]',
    message: 'Hermes lacks this on at least one platform.',
  },
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name=/^(DisplayNames|RelativeTimeFormat|ListFormat|Locale|Segmenter|supportedValuesOf)$/]',
    message: 'Hermes lacks this part of Intl.',
  },
];

const STYLE_RULES = [
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]',
    message: 'Colours live in src/theme.',
  },
  {
    selector: 'Property[key.name=/^(margin|padding|border(Top|Bottom)?)(Left|Right)/]',
    message: 'Use start and end, so that right-to-left languages mirror.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '**/.cache', 'android', 'ios', 'test-results', 'playwright-report'] },
  expo,
  typescript.configs.recommended.map((config) => ({ ...config, plugins: {}, files: ['**/*.{ts,tsx}'] })),
  {
    // The compiler checks all of these, far faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf|woff2)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['core/**', 'src/theme/**'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...MISSING_IN_HERMES] },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: [...TESTS, 'src/theme/**'],
    plugins: { i18next },
    rules: {
      'no-restricted-syntax': ['error', ...MISSING_IN_HERMES, ...STYLE_RULES],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '^(.*[lL]abel|.*[tT]itle|(?!enterKey).*[hH]int|placeholder|message|body|caption|text|alt|error)$',
            ],
          },
          words: { exclude: ['[^\\p{L}]+'].map((pattern) => new RegExp(`^${pattern}$`, 'u')) },
        },
      ],
    },
  },
  layer(['core/**'], [...NOT_FOR_APP, 'src', 'app'], ['react', 'expo', 'node:']),
  layer(['server/**'], [...TOOLING, 'src', 'app/'], ['react', 'expo(-|$)']),
  layer(['index.ts', 'src/device/**'], NOT_FOR_APP),
  { ...layer(['app/**', 'src/**'], [...NOT_FOR_APP, 'src/device']), ignores: [...TESTS, 'src/device/**'] },
  layer(['src/components/**'], [...NOT_FOR_APP, 'src/device', 'src/features', 'src/data']),
  layer(
    ['src/data/**', 'src/api/**'],
    [...NOT_FOR_APP, 'src/device', 'src/features', 'src/components'],
    ['react', 'expo'],
  ),
]);
