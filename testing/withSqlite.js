// Jest cannot import sqlite-wasm, so the environment loads it and hands it over as a global.
let loading;

module.exports = Environment =>
  class extends Environment {
    async setup() {
      await super.setup();
      loading ??= import('@sqlite.org/sqlite-wasm').then(module => module.default());
      this.global.sqlite3 = await loading;
    }
  };
