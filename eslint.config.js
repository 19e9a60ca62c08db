const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** For each layer in src/, the other layers whose values it may import. Types are unrestricted. */
const LAYER_DEPENDENCIES = {
  navigation: ['screens', 'state', 'ui'],
  screens: ['state', 'ui', 'lib'],
  ui: ['lib'],
  state: ['services', 'db', 'lib', 'platform'],
  services: ['db', 'api', 'lib', 'platform'],
  db: ['lib'],
  lib: [],
  platform: ['lib'],
  api: [],
};
const LAYERS_WITHOUT_REACT = ['services', 'db', 'lib', 'api'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const DEVELOPMENT_CODE_PATTERN = {
  regex: '^(\\.\\.?/)+(dev|test|bench)/',
  message: 'The app must build with dev/, test/ and bench/ deleted.',
};
const REACT_PATTERN = {
  regex: '^(react|expo|@react|@expo|zustand)',
  message: 'This layer also runs in Node, so it cannot import React or Expo.',
  allowTypeImports: true,
};
const PHONE_ADAPTER_PATTERN = {
  regex: '/platform/phone/',
  message: 'Phone adapters arrive through PlatformAdapters.',
};

function createLayerConfig([layer, dependencies]) {
  const forbiddenLayers = Object.keys(LAYER_DEPENDENCIES).filter(
    (candidate) => candidate !== layer && !dependencies.includes(candidate),
  );
  const patterns = [
    {
      regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})/`,
      message: `src/${layer} may import values only from: ${dependencies.join(', ') || 'itself'}.`,
      allowTypeImports: true,
    },
    DEVELOPMENT_CODE_PATTERN,
    PHONE_ADAPTER_PATTERN,
    ...(LAYERS_WITHOUT_REACT.includes(layer) ? [REACT_PATTERN] : []),
  ];
  return {
    files: [`src/${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  {
    ignores: [
      'server',
      '.cache',
      '**/dist',
      '**/.expo',
      'android',
      'ios',
      'modules/smb/core',
      'src/api/schema.d.ts',
    ],
  },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      // TypeScript checks these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // A scene's functions are typed by `Scene`.
    ignores: [...TEST_FILES, 'dev/browser/scenes/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['*.ts', 'src/**/*.{ts,tsx}', 'modules/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_CODE_PATTERN] },
      ],
    },
  },
  ...Object.entries(LAYER_DEPENDENCIES).map(createLayerConfig),
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
