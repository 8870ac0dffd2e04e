const appConfig = require('../../jest.config');

module.exports = {
  ...appConfig,
  rootDir: '../..',
  roots: ['tests/integration'],
  testPathIgnorePatterns: [],
  // The phoenix client's timers outlive the killed apps.
  forceExit: true,
  testTimeout: 600_000,
};
