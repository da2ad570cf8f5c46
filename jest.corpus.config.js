const {app} = require('./test/projects');

module.exports = {
  testTimeout: 120_000,
  projects: [app('ios', ['<rootDir>/src/**/*.corpus.test.{ts,tsx}'])],
};
