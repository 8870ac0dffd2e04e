const appConfig = require('../../jest.config');

module.exports = {
  ...appConfig,
  rootDir: '../..',
  roots: ['tests/integration'],
  testPathIgnorePatterns: [],
  testTimeout: 600_000,
};
