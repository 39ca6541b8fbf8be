import fc from 'fast-check';
import { HOUR, MINUTE } from '@/time';
import { findDrains } from './drains';

const at = (hours, batteryPercent, rest = {}) => ({
  takenAt: hours === null ? null : hours * HOUR,
  batteryPercent,
  plug: 'none',
  currentMa: null,
  batteryTempC: null,
  screenOn: null,
  ...rest,
});
const levels = (points) => findDrains(points).map((drain) => [drain.fromPercent, drain.toPercent]);

test('a night of sparse samples gives times, levels, rate, screen share and peak temperature', () => {
  const end = (7 * HOUR + 40 * MINUTE) / HOUR;
  const drains = findDrains([
    at(0, 92, { screenOn: true, batteryTempC: 30 }),
    at(1, 85, { screenOn: false, batteryTempC: 33, batteryPeakTempC: 36.5 }),
    at(2, 80),
    at(6, 50, { screenOn: false, batteryTempC: 35 }),
    at(end, 41, { screenOn: false }),
  ]);
  expect(drains).toEqual([
    {
      from: 0,
      to: end * HOUR,
      fromPercent: 92,
      toPercent: 41,
      percentPerHour: expect.closeTo(6.65, 2),
      sampleCount: 5,
      screenOnPercent: 25,
      peakTempC: 36.5,
    },
  ]);
});

test('what was never read stays null', () => {
  expect(findDrains([at(0, 50), at(1, 50)])).toMatchObject([
    { percentPerHour: 0, screenOnPercent: null, peakTempC: null },
  ]);
});

test.each([
  ['the level rises', [at(2, 81), at(3, 70)], [81, 70]],
  ['it is plugged in without charging', [at(2, 79, { plug: 'usb' }), at(3, 78), at(4, 70)], [78, 70]],
  ['a sample took charge', [at(2, 79, { charging: true }), at(3, 78), at(4, 70)], [78, 70]],
  ['a reading is charging', [at(2, 79, { plug: null, batteryStatus: 'charging' }), at(3, 78), at(4, 70)], [78, 70]],
  ['it is plugged in with no level', [at(2, null, { plug: 'ac' }), at(3, 78), at(4, 70)], [78, 70]],
  ['nothing says it is unplugged', [at(2, 79, { plug: null }), at(3, 78), at(4, 70)], [78, 70]],
  ['the clock goes back', [at(0.5, 78), at(2, 70)], [78, 70]],
  ['nothing was sampled for over twelve hours', [at(13.1, 78), at(14, 70)], [78, 70]],
])('a stretch ends where %s', (_, rest, second) => {
  expect(levels([at(0, 90), at(1, 80), ...rest])).toEqual([[90, 80], second]);
});

test.each([
  ['a missing level', at(1, null, { plug: null })],
  ['a missing time', at(null, 85)],
  ['an unknown plug while discharging', at(1, 85, { plug: null, batteryStatus: 'discharging' })],
  ['an unknown plug while current flows out', at(1, 85, { plug: null, currentMa: -300 })],
])('a stretch goes on across %s', (_, point) => {
  expect(levels([at(0, 90), point, at(12, 80)])).toEqual([[90, 80]]);
});

test('one point, or two at one instant, make no stretch', () => {
  expect(levels([])).toEqual([]);
  expect(levels([at(0, 90), at(1, 95), at(1, 94)])).toEqual([]);
});

test('every rate is finite and never negative', () => {
  const point = fc
    .tuple(fc.option(fc.nat(20)), fc.option(fc.nat(100)), fc.constantFrom('none', 'none', 'ac', null))
    .map(([hours, level, plug]) => at(hours, level, { plug }));
  fc.assert(
    fc.property(fc.array(point), (points) =>
      findDrains(points).every(({ percentPerHour }) => percentPerHour >= 0 && Number.isFinite(percentPerHour)),
    ),
    { seed: 6 },
  );
});

test.each([-2.05, -0.3, 3])('a clock moved by %d h leaves a steady 8 %%/h as it is', (hours) => {
  const points = Array.from({ length: 32 }, (_, run) => {
    const moved = run < 16 ? 0 : hours;
    return at(run / 4 + moved, 100 - 2 * run, { bootedAt: moved * HOUR + run * 100 });
  });
  const drains = findDrains(points.sort((a, b) => a.takenAt - b.takenAt));
  expect(drains.map(({ percentPerHour }) => percentPerHour)).toEqual([expect.closeTo(8), expect.closeTo(8)]);
});
