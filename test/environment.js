const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');

require('tsx/cjs');

// Servers load outside the sandbox, whose phone mocks would break them.
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.requireOutside = path => require(`../${path}`);
  }
};
