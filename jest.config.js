const preset = require('jest-expo/android/jest-preset');

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const [, babelOptions] = preset.transform[SCRIPT_PATTERN];

module.exports = {
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/test/release/'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: {
    [SCRIPT_PATTERN]: [
      'babel-jest',
      {
        presets: ['expo/internal/babel-preset'],
        // Without supportsReactCompiler, tests would run components that the app compiles.
        caller: { ...babelOptions.caller, supportsReactCompiler: true },
      },
    ],
  },
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(assets|dev|test)/(.*)$': '<rootDir>/$1/$2',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  // Gesture Handler binds setImmediate on import, so a fake one would belong to an earlier clock.
  fakeTimers: { enableGlobally: true, doNotFake: ['setImmediate'] },
  // The first render of a route transforms the whole app when the Jest cache is empty.
  testTimeout: 120_000,
};
