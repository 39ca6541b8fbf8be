import { expect, test } from '@playwright/test';
import { causeOf } from '../src/cause';

const hermes = (names, offset) =>
  names.map((name) => `    at ${name} (address at index.android.bundle:1:${offset})`).join('\n');

test('a cause survives new positions, outer frames, bundle names, numbers and ids', () => {
  expect(causeOf('No row 12 at 0x7f3a', hermes(['a', 'b', 'c', 'd'], 10))).toBe(
    causeOf('No row 7.5 at 0x11', hermes(['a', 'b', 'c', 'e'], 999)),
  );
  expect(causeOf(`No ${crypto.randomUUID()}`, 'Error: x\n    at a (https://host.example/index-1a.js:3:4)')).toBe(
    causeOf(`No ${crypto.randomUUID()}`, 'a@https://host.example/index-2b.js:5:6'),
  );
  expect(causeOf('Window a3f9c2 waited <n>', '')).toBe(causeOf('Window <n> waited <n>', ''));
  expect(causeOf('Oops', '\tat app.Probe.read(Probe.kt:12)')).toBe(causeOf('Oops', '\tat app.Probe.read(Probe.kt:40)'));
});

test('other words or other functions are another cause', () => {
  const causes = [
    causeOf('TypeError: no level', hermes(['a', 'b'], 1)),
    causeOf('TypeError: no voltage', hermes(['a', 'b'], 1)),
    causeOf('RangeError: no level', hermes(['a', 'b'], 1)),
    causeOf('TypeError: no level', hermes(['a', 'c'], 1)),
    causeOf('TypeError: no level', '\tat app.Probe.read(Probe.kt:12)'),
    causeOf('TypeError: no level', '\tat app.Probe.wake(Probe.kt:12)'),
    causeOf('Minified React error #310', ''),
    causeOf('Minified React error #185', ''),
  ];
  expect(new Set(causes).size).toBe(causes.length);
});
