import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import path from 'node:path';

const SOURCE = './client/src';
// A layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'features',
  'components',
  'hooks',
  'stores',
  'storage',
  'utils',
  'styles',
];
const FEATURES = readdirSync(path.join(import.meta.dirname, SOURCE, 'features'));

function getLayerPaths(layers) {
  return layers.map((layer) => `${SOURCE}/${layer}`);
}

const importZones = [
  ...LAYERS.map((layer, layerIndex) => ({
    target: `${SOURCE}/${layer}`,
    from: getLayerPaths([...LAYERS.slice(0, layerIndex), 'services']),
  })),
  { target: `${SOURCE}/App.js`, from: `${SOURCE}/services` },
  { target: `${SOURCE}/services`, from: getLayerPaths(['navigation', 'features']) },
  ...FEATURES.map((feature) => ({
    target: `${SOURCE}/features/${feature}`,
    from: `${SOURCE}/features`,
    except: [`./${feature}`],
  })),
  {
    target: [SOURCE, './client/index.js', './core/src', './server/src'],
    from: ['./dev', './test'],
  },
  { target: ['./core/src', './server/src'], from: './client' },
  { target: ['./core/src', SOURCE], from: './server' },
];

export default defineConfig([
  globalIgnores(['**/dist/', '**/build/', '**/.expo/', '**/android/', '**/ios/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'import/named': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['client/src/**', 'core/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted. Copy the array and sort it.' },
        { property: 'localeCompare', message: 'It is slow on Android. Use compareStrings.' },
      ],
    },
  },
  {
    files: ['{server,dev,test,bench}/**', 'client/{scripts,plugins,__tests__}/**', '**/*.config.*'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/__tests__/**', '**/*.test.js', 'test/fakes/createFakeServices.js'],
    languageOptions: { globals: globals.jest },
  },
]);
