const appConfig = require('../../jest.config');

module.exports = {
  ...appConfig,
  rootDir: '../..',
  testMatch: ['<rootDir>/test/release/*.test.ts'],
  testPathIgnorePatterns: [],
  testTimeout: 600_000,
};
