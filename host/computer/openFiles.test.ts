import fs from 'node:fs';
import { join } from 'node:path';
import { afterEach, expect, jest, test } from '@jest/globals';
import { aFolder } from '../testing/folders';
import { OpenFiles } from './openFiles';

afterEach(() => void jest.restoreAllMocks());

const aFile = (text) => join(aFolder({ file: text }), 'file');
const failing = (code) => () => {
  throw Object.assign(new Error(code), { code });
};

test('a file is opened once, and each read gives its present text', () => {
  const [files, path] = [new OpenFiles(), aFile('1000\n')];
  expect(files.read(path, 0)).toBe('1000\n');
  fs.writeFileSync(path, '7\n');
  const open = jest.spyOn(fs, 'openSync');
  expect(files.read(path, 2000)).toBe('7\n');
  expect(open).not.toHaveBeenCalled();
});

test('a file longer than the buffer is read whole', () => {
  const text = 'cpu0 1 2 3\n'.repeat(10_000);
  expect(new OpenFiles().read(aFile(text), 0)).toBe(text);
});

test('after a failed read the file is opened anew at the next tick', () => {
  const [files, path] = [new OpenFiles(), aFile('1')];
  files.read(path, 0);
  jest.spyOn(fs, 'readSync').mockImplementationOnce(failing('ENODEV'));
  const [open, close] = [jest.spyOn(fs, 'openSync'), jest.spyOn(fs, 'closeSync')];
  expect([files.read(path, 2000), files.read(path, 4000)]).toEqual([undefined, '1']);
  expect([open.mock.calls.length, close.mock.calls.length]).toEqual([1, 1]);
});

test.each([
  ['openSync', 'EACCES', 1],
  ['openSync', 'ENOENT', 2],
  ['readSync', 'EIO', 3],
] as const)('when %s always gives %s, a minute of ticks makes %i attempts', (call, code, attempts) => {
  const [files, path] = [new OpenFiles(), aFile('1')];
  const attempt = jest.spyOn(fs, call).mockImplementation(failing(code));
  for (let ms = 0; ms < 60_000; ms += 2000) files.read(path, ms);
  expect(attempt).toHaveBeenCalledTimes(attempts);
});

test('a missing file is found once it is back', () => {
  const [files, path] = [new OpenFiles(), join(aFolder(), 'later')];
  expect(files.read(path, 0)).toBeUndefined();
  fs.writeFileSync(path, 'here');
  expect(files.read(path, 30_000)).toBe('here');
});
