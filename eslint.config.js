const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer imports only from the layers that follow it. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'lib'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'test/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
}));

const dependencyZones = [
  ...layerZones,
  { target: ['./src/store', './src/services', './src/lib'], from: './src/theme' },
  { target: './src/theme', from: './src', except: ['./theme'] },
  {
    target: ['./dev/**', './src/*.tsx', './src/!(services)/**', './src/services/*.ts'],
    from: './src/services/native',
    message: 'Only index.ts imports the native services.',
  },
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test'],
    message: 'Production code imports no fakes.',
  },
];

const iconRootImport = {
  name: 'lucide-react-native',
  message: 'The package root adds 2 MB. Import from lucide-react-native/icons/<name>.',
};

const nativeImports = [
  ...[
    'expo-haptics',
    'expo-intent-launcher',
    'expo-keep-awake',
    'expo-linking',
    'expo-screen-orientation',
    'expo-sensors',
    'expo-speech-recognition',
    'react-native-bluetooth-classic',
  ].map((name) => ({ name })),
  { name: 'react-native', importNames: ['AppState', 'BackHandler', 'PermissionsAndroid'] },
].map((path) => ({ ...path, message: 'Use an interface from src/services.' }));

const uiImports = {
  group: ['react', 'react-native*', 'expo*', 'lucide-react-native/*'],
  message: 'This layer imports no React, React Native or Expo.',
};

module.exports = defineConfig([
  { ignores: ['android', 'ios', '**/dist', '**/.expo', '**/expo-env.d.ts'] },
  expoConfig,
  {
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }], 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: dependencyZones }],
    },
  },
  {
    files: ['src/**', 'dev/**'],
    ignores: [...TEST_FILES, 'src/services/native/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [iconRootImport, ...nativeImports] }] },
  },
  {
    files: ['src/lib/**', 'src/store/**', 'src/services/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [{ name: 'zustand', message: 'Use zustand/vanilla.' }], patterns: [uiImports] },
      ],
    },
  },
]);
