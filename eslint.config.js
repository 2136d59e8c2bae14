import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** The app's layers, top first. A layer imports only from itself and those after it. */
const APP_LAYERS = ['app', 'providers', 'features', 'components', 'repositories', 'services'];

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: `mobile/${layer}`,
  from: APP_LAYERS.slice(0, index + 1).map((above) => `mobile/${above}`),
}));

const zones = [
  ...layerZones,
  { target: 'mobile/app', from: ['mobile/repositories', 'mobile/services'] },
  { target: 'mobile/components', from: ['mobile/repositories'], except: ['./callFailure.ts'] },
  { target: 'mobile/stores', from: ['mobile/app', 'mobile/features', 'mobile/components'] },
  { target: 'mobile/services', from: ['mobile/stores'] },
  { target: 'core', from: ['mobile', 'server'] },
  { target: 'server', from: ['mobile'] },
  { target: 'mobile', from: ['server'] },
];

function forbidImports(files, group, message) {
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.cache/',
    '**/.expo/',
    'mobile/{android,ios}/',
    'mobile/{expo,nativewind}-env.d.ts',
    'test-results/',
  ]),
  expo,
  {
    settings: {
      react: { version: '19' },
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
    },
    // The type checker resolves names; these rules would parse every dependency to repeat it.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { ts: typescript.plugin },
    rules: {
      'ts/no-explicit-any': 'error',
      'ts/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
    },
  },
  forbidImports(
    ['core/**'],
    ['node:*', 'react', 'react-*', 'expo', 'expo-*', 'expo/*'],
    'core runs unchanged on phones, in browsers and in Node.',
  ),
  forbidImports(
    ['mobile/{app,features,components}/**'],
    ['axios', '@react-native-async-storage/*', 'expo-secure-store', 'idb-keyval'],
    'Stored records and the API are reached through a repository.',
  ),
);
