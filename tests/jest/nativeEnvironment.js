const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** The preset replaces the global fetch with a silent stub, so Node's is exposed under another name. */
module.exports = class EnvironmentWithNodeFetch extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
