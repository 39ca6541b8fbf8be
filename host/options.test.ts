import { expect, test } from '@jest/globals';
import { parseOptions } from './options';

test('with no arguments it shows this computer on the usual port', () => {
  expect(parseOptions([])).toMatchObject({ port: 4650, demo: false, replay: undefined, help: false });
});

test.each([
  ['--port abc', 'from 0 to 65535, not "abc"'],
  ['--port 65536', 'from 0 to 65535'],
  ['--port 80.5', 'whole number'],
  ['--port=', 'whole number'],
  ['--replay', 'argument missing'],
  ['--demo --replay a.json', 'not both'],
  ['--fast', "Unknown option '--fast'"],
  ['a.json', "Unexpected argument 'a.json'"],
])('%s is refused', (args, cause) => {
  expect(() => parseOptions(args.split(' '))).toThrow(cause);
});
