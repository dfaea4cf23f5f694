const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');
const { readdirSync } = require('node:fs');
const path = require('node:path');

/** For each layer in `src/`, the other layers that it may import. */
const ALLOWED_LAYER_IMPORTS = {
  app: ['features', 'hooks', 'state', 'infrastructure', 'domain', 'components', 'theme', 'strings'],
  features: ['hooks', 'state', 'infrastructure', 'domain', 'components', 'theme', 'strings'],
  hooks: ['state', 'infrastructure', 'domain'],
  state: ['infrastructure', 'domain'],
  infrastructure: ['domain'],
  components: ['theme', 'strings', 'domain'],
  strings: ['domain'],
  theme: [],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
  message: `${layer}/ may import only: ${allowedLayers.join(', ') || 'itself'}.`,
}));

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Move code that two features need to a lower layer.',
}));

const NETWORK_MESSAGE = 'The app makes no network requests.';
const HERMES_MESSAGE = 'Hermes may not implement this API.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];

const restrictedModules = [
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  { name: 'expo-file-system', message: NETWORK_MESSAGE },
  { name: 'expo-linking', message: NETWORK_MESSAGE },
  { name: 'react-native', importNames: ['Linking', 'Networking'], message: NETWORK_MESSAGE },
  { name: 'date-fns', message: 'Import one function by its path to limit the bundle size.' },
  { name: 'zod', message: 'Import zod/v3 to limit the bundle size.' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'coverage', 'test-results', 'android', 'ios']),
  expoConfig,
  prettierConfig,
  {
    files: ['*.js', 'dev/*.js', 'scripts/**', 'plugins/**', 'test/**', 'benchmark/**'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['test/setup/**'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  {
    files: ['tailwind.config.ts'],
    // nativewind/preset has no module type declarations.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [...layerZones, ...featureZones, { target: './src', from: ['./dev', './test'] }],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...['globalThis', 'global', 'window', 'self'].map((name) => ({
          name,
          message: 'Access through the global object bypasses the network API ban.',
        })),
        ...['Intl', 'crypto'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(https?|wss?):/]', message: NETWORK_MESSAGE },
      ],
      'no-restricted-imports': ['error', { paths: restrictedModules }],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['src/components/common/Text.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...restrictedModules,
            { name: 'react-native', importNames: ['Text'], message: 'Use components/common/Text.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\.|@/domain/)', message: 'domain/ imports no library.' }] },
      ],
    },
  },
]);
