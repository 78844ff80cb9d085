const js = require('@eslint/js');
const { defineConfig } = require('eslint/config');
const prettier = require('eslint-config-prettier');
const reactHooks = require('eslint-plugin-react-hooks');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');
const typescript = require('typescript-eslint');

// A feature imports only the features before it.
const FEATURES = [
  'auth',
  'stores',
  'catalog',
  'inventory',
  'purchasing',
  'shifts',
  'invoicing',
  'sales',
  'scanning',
  'checkout',
  'onboarding',
  'reports',
  'settings',
  'sync',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const PRODUCTION_RESTRICTIONS = [
  {
    regex: '^(@|\\.\\.?)/(dev|tests|benchmarks)/|^node:|^react-native-web',
    message: 'Production code runs on the phone.',
  },
  { regex: '^\\.\\./\\.\\./', message: 'Import from another feature or layer through @/.' },
];
const APP_RESTRICTION = { regex: '^@/app/', message: 'Imports run from app to features to shared.' };
const REACT_RESTRICTION = {
  regex: '^(react|expo)($|-)|/(components|hooks|screens)/',
  message: 'Services and repositories must run under Node.',
};

function restrictImports(files, restrictions) {
  const patterns = [...PRODUCTION_RESTRICTIONS, ...restrictions];
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictFeatureImports(feature, index) {
  const laterFeatures = {
    regex: `^@/features/(${FEATURES.slice(index + 1).join('|')})/`,
    message: `${feature} imports only earlier features.`,
  };
  return [
    restrictImports([`features/${feature}/**`], [APP_RESTRICTION, laterFeatures]),
    restrictImports(
      [`features/${feature}/{services,repositories}/**`],
      [APP_RESTRICTION, laterFeatures, REACT_RESTRICTION]
    ),
  ];
}

module.exports = defineConfig(
  { ignores: ['**/dist/', '**/.expo/', 'server/', 'test-results/', 'shared/api/schema.d.ts'] },
  js.configs.recommended,
  { files: ['**/*.js'], languageOptions: { sourceType: 'commonjs', globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    plugins: { 'react-hooks': reactHooks, 'import-sort': importSort },
    rules: {
      eqeqeq: 'error',
      'import-sort/imports': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|webp|ttf|wasm)$'] }],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{app,features,shared}/**'],
    ignores: TEST_FILES,
    rules: { 'no-console': 'error', 'no-restricted-globals': ['error', 'Buffer', 'window', 'document'] },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' } },
  restrictImports(['index.ts', 'app/**'], []),
  restrictImports(['shared/**'], [{ ...APP_RESTRICTION, regex: '^@/(app|features)/' }]),
  FEATURES.flatMap(restrictFeatureImports),
  prettier
);
