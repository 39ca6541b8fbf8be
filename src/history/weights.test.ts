import { HOUR, MINUTE, SECOND } from '@/time';
import { aBackgroundSample, aSample, SAMPLE_TIME as T, someMinutes } from './testing/aSample';
import { coveredMs, weigh, weightedMean, weightOf } from './weights';

const meanCpu = (samples) => weightedMean(weigh(samples), ({ cpuPercent }) => cpuPercent);

test.each([
  ['a minute', aSample, aSample, 2.5 * MINUTE],
  ['a background run', aBackgroundSample, aBackgroundSample, 37.5 * MINUTE],
  ['leaving the app', aSample, aBackgroundSample, 37.5 * MINUTE],
  ['opening the app', aBackgroundSample, aSample, 37.5 * MINUTE],
])('after %s a line breaks past 2.5 times the expected interval', (_, before, after, limitMs) => {
  expect(weightOf(after({ takenAt: T + limitMs }), before()).joinedMs).toBe(limitMs);
  expect(weightOf(after({ takenAt: T + limitMs + 1 }), before()).joinedMs).toBeNull();
});

test('a busy hour on screen and an idle hour in the background count the same', () => {
  const idle = [1, 2, 3, 4].map((run) => aBackgroundSample({ takenAt: T + run * 15 * MINUTE, cpuPercent: 10 }));
  expect(meanCpu([...someMinutes(60, T, () => ({ cpuPercent: 90 })), ...idle])).toBe(50);
});

test('the time until the app is opened belongs to the background sample before it', () => {
  const samples = weigh([
    aBackgroundSample(),
    aSample({ takenAt: T + 14 * MINUTE, coversMs: 10 * SECOND }),
    aBackgroundSample({ takenAt: T + 15 * MINUTE }),
  ]);
  expect(samples.map(({ weightMs }) => weightMs)).toEqual([29 * MINUTE - 10 * SECOND, 10 * SECOND, MINUTE]);
  expect(coveredMs(samples, { from: T - HOUR, to: T + HOUR })).toBe(30 * MINUTE);
});

test('a gap, and a sample with no value, are left out of the mean', () => {
  const samples = [
    aSample({ cpuPercent: 10 }),
    aSample({ takenAt: T + MINUTE, cpuPercent: null }),
    aSample({ takenAt: T + 9 * HOUR, cpuPercent: 70, coversMs: 30 * SECOND }),
  ];
  expect(meanCpu(samples)).toBe(30);
  expect(meanCpu([samples[1]])).toBeNull();
});

test('a single reading still has a mean', () => {
  expect(meanCpu([aSample({ coversMs: 0, cpuPercent: 12 })])).toBe(12);
});

test('coverage leaves out gaps and what lies before the span', () => {
  const samples = weigh([aBackgroundSample(), aSample({ takenAt: T + 10 * MINUTE }), aSample({ takenAt: T + HOUR })]);
  expect(coveredMs(samples, { from: T - 5 * MINUTE, to: T + HOUR })).toBe(16 * MINUTE);
});
