/** What Metro and Fast Refresh ask of every module. */
const ASKED_OF_ALL = ['__esModule', '$$typeof'];

// For a package that is imported and never used. Any use throws, so the tests of the whole app would show it.
module.exports = new Proxy(
  {},
  {
    get(_, name) {
      if (typeof name === 'symbol' || ASKED_OF_ALL.includes(name)) return undefined;
      throw new Error(`${name} is from a package that substitutes.js leaves out of the app.`);
    },
  },
);
