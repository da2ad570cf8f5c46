const {app, server} = require('./test/projects');

module.exports = {
  testTimeout: 120_000,
  projects: [
    app('ios', [
      '<rootDir>/{src,test}/**/*.test.{ts,tsx}',
      '!**/*.corpus.test.*',
    ]),
    app('android', ['<rootDir>/src/**/*.phone.test.{ts,tsx}']),
    server(['<rootDir>/{live,scripts,server,standin}/**/*.test.ts']),
  ],
};
