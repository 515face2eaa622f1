const appConfig = require('../jest.config');

module.exports = { ...appConfig, rootDir: '..', testMatch: ['<rootDir>/firmware/*.test.ts'] };
