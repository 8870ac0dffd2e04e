import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** A layer may import only the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['lib', 'offline', 'platform'],
  ['styles', 'i18n'],
  ['interfaces'],
  ['domain'],
  ['utils'],
];

const DEVICE_LIBRARY_PATTERNS = [
  '@maplibre/maplibre-react-native',
  '@(notifee|react-native-community|react-native-documents|sayem314|sentry)/.+',
  'expo(-.+)?',
  'react-native-(device-info|fs|geolocation-service|keychain|permissions|share)',
];

function createLayerRules(directory, layerIndex) {
  const forbiddenDirectories = [
    ...LAYERS.slice(0, layerIndex + 1).flat(),
    'platform',
    'dev',
    'tests',
  ].filter(name => name !== directory);
  // Components are in topic directories, so one level up is a topic and not a layer.
  const minDepth = directory === 'components' ? 2 : 1;
  const patterns = [
    {
      regex: `^(\\.\\./){${minDepth},}(${forbiddenDirectories.join('|')})/`,
      message: `src/${directory} may import only lower layers.`,
    },
  ];
  if (directory !== 'platform') {
    patterns.push({
      regex: `^(${DEVICE_LIBRARY_PATTERNS.join('|')})$`,
      message: 'Only src/platform imports device libraries.',
    });
  }
  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', 'artifacts', 'src/lib/apiSchema.ts']),
  js.configs.recommended,
  typescript.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['**/*.config.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  LAYERS.flatMap((directories, layerIndex) =>
    directories.map(directory => createLayerRules(directory, layerIndex)),
  ),
);
