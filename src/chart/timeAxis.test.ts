import { runInThisContext } from 'node:vm';
import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '@/time';
import { clockTicks, elapsedTicks } from './timeAxis';

// Jest hands tests a copy of the environment, and only the real one sets the time zone.
const env = runInThisContext('process.env');
const originalZone = env.TZ;
afterAll(() => (originalZone === undefined ? delete env.TZ : (env.TZ = originalZone)));

const clockOf = ({ at }) => new Date(at).toTimeString().slice(0, 5);

function ticksIn(zone, from, lengthMs, maxSteps) {
  env.TZ = zone;
  return clockTicks({ from: Date.parse(from), to: Date.parse(from) + lengthMs }, maxSteps);
}

test.each([
  ['a half-hour zone', 'Asia/Kolkata', '2026-06-01T10:10+05:30', DAY, 4, '12:00 18:00 00:00 06:00'],
  ['a quarter-hour zone', 'Asia/Kathmandu', '2026-06-01T10:10+05:45', HOUR, 4, '10:15 10:30 10:45 11:00'],
  ['clocks going forward', 'Europe/Berlin', '2026-03-28T16:00+01:00', DAY, 4, '18:00 00:00 06:00 12:00'],
  ['clocks going back', 'America/New_York', '2026-10-31T16:00-04:00', DAY, 4, '18:00 00:00 06:00 12:00'],
  ['the skipped hour', 'Europe/Berlin', '2026-03-29T01:25+01:00', HOUR, 4, '01:30 01:45 03:00 03:15'],
  ['the repeated hour', 'Europe/Berlin', '2026-10-25T02:25+02:00', HOUR, 4, '02:30 02:45 02:00 02:15'],
  ['a repeated tick', 'Europe/Berlin', '2026-10-24T23:30+02:00', 8 * HOUR, 4, '00:00 02:00 04:00 06:00'],
  ['a half-hour change', 'Australia/Lord_Howe', '2026-10-03T16:00+10:30', DAY, 4, '18:00 00:00 06:00 12:00'],
])('ticks are round local times in %s', (_, zone, from, lengthMs, maxSteps, expected) => {
  expect(ticksIn(zone, from, lengthMs, maxSteps).map(clockOf).join(' ')).toBe(expected);
});

test('a week is ticked at each local midnight, though one day has 23 hours', () => {
  const ticks = ticksIn('Europe/Berlin', '2026-03-26T09:00+01:00', 7 * DAY, 7);
  expect(ticks.map(clockOf)).toEqual(Array(7).fill('00:00'));
  expect(ticks[3].at - ticks[2].at).toBe(23 * HOUR);
});

test('a day that has no midnight starts at one', () => {
  const ticks = ticksIn('America/Santiago', '2026-09-04T09:00-04:00', 3 * DAY, 3);
  expect(ticks.map(clockOf)).toEqual(['00:00', '01:00', '00:00']);
  expect(ticks.every(({ startsDay }) => startsDay)).toBe(true);
});

test('days stay evenly spaced across the end of a month', () => {
  const ticks = ticksIn('UTC', '2026-01-28T09:00Z', 7 * DAY, 4);
  expect(ticks.map(({ at }) => new Date(at).getDate())).toEqual([29, 31, 2, 4]);
});

test('ticks lie in the span, in order, and are never too many', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('Europe/Berlin', 'America/Havana', 'Australia/Lord_Howe', 'Asia/Kathmandu'),
      fc.constantFrom('2026-03-29T00:00Z', '2026-11-01T05:00Z', '2026-04-04T15:00Z'),
      fc.constantFrom(15 * MINUTE, HOUR, 5 * HOUR, DAY, 7 * DAY),
      fc.double({ min: 0, max: 1, noNaN: true }),
      fc.integer({ min: 2, max: 14 }),
      (zone, change, lengthMs, before, maxSteps) => {
        env.TZ = zone;
        const from = Math.round(Date.parse(change) - before * lengthMs);
        const times = clockTicks({ from, to: from + lengthMs }, maxSteps).map(({ at }) => at);
        expect(times.length).toBeLessThanOrEqual(maxSteps + 2);
        expect(times.every((at, index) => at > (times[index - 1] ?? from - 1) && at <= from + lengthMs)).toBe(true);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('a recording is ticked at round lengths of time from its start', () => {
  const minutes = (to, maxSteps) => elapsedTicks({ from: 0, to }, maxSteps).map(({ at }) => at / MINUTE);
  expect(minutes(100_000, 4)).toEqual([0, 0.5, 1, 1.5]);
  expect(minutes(47 * MINUTE, 4)).toEqual([0, 15, 30, 45]);
  expect(minutes(0, 4)).toEqual([0]);
});
