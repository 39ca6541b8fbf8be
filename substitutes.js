const path = require('node:path');

/** Modules inside libraries that the app replaces with its own, in Metro and Jest alike. */
module.exports = [
  // WatermelonDB's native code has no release for current React Native, so its SQL goes through expo-sqlite.
  { request: /\/makeDispatcher$/, path: path.join(__dirname, 'src/database/dispatcher.ts') },
];
