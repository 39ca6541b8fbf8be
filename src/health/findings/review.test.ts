import fc from 'fast-check';
import { aBackgroundSample, SAMPLE_TIME, someMinutes } from '@/history/testing/aSample';
import { weigh } from '@/history/weights';
import { DAY, HOUR, MINUTE } from '@/time';
import { leadingFindings, reviewHistory } from './review';

const WEEK = { from: SAMPLE_TIME - 7 * DAY, to: SAMPLE_TIME };
const review = (samples, span = WEEK) => reviewHistory(weigh(samples), span);
const findingsOf = (samples) => review(samples).findings;

/** Two calm hours, which from minute 30 on hold each `[minutes, changes]` in turn. */
function hoursWith(...stretches) {
  const changes = [...Array(30).fill({}), ...stretches.flatMap(([minutes, change]) => Array(minutes).fill(change))];
  return someMinutes(120, SAMPLE_TIME, (index) => changes[index] ?? {});
}
const minute = (index) => SAMPLE_TIME - (120 - index) * MINUTE;

const runs = (count, change) =>
  Array.from({ length: count }, (_, index) =>
    aBackgroundSample({ takenAt: SAMPLE_TIME - (count - 1 - index) * 15 * MINUTE, ...change(index) }),
  );

test('a calm week, with its charges, bursts of load and downloads, is quiet', () => {
  const week = someMinutes((7 * DAY) / MINUTE, SAMPLE_TIME, (index) => ({
    cpuPercent: index % 97 < 4 ? 95 : 15,
    screenOn: index % 1440 > 480,
    charging: index % 1440 < 120,
    batteryTempC: 33 + 6.9 * Math.sin(index / 200),
    ramUsedBytes: 6.4e9 + 0.7e9 * Math.sin(index / 50),
    thermalStatus: index % 500 < 30 ? 'light' : 'none',
    storageFreeBytes: 64e9 - index * 1e5,
  }));
  expect(review(week)).toMatchObject({ findings: [], verdict: 'quiet', unchecked: [], coveredMs: 7 * DAY });
});

test('little data is not called quiet, and what was never reported is named', () => {
  const blind = { cpuApproximate: true, batteryTempC: null, thermalStatus: 'unknown' };
  expect(review([]).verdict).toBe('too_little_data');
  expect(review(someMinutes(30, SAMPLE_TIME, () => blind))).toMatchObject({
    verdict: 'too_little_data',
    unchecked: ['heat', 'throttling', 'load'],
  });
  expect(review(someMinutes(30), { from: SAMPLE_TIME - HOUR, to: SAMPLE_TIME }).verdict).toBe('quiet');
});

describe('a hot spell', () => {
  test('has its times, its peak and what went with it', () => {
    const samples = hoursWith(
      [15, { batteryTempC: 42, charging: true }],
      [5, { batteryTempC: 45, cpuPercent: 70, screenOn: false }],
    );
    expect(findingsOf(samples)).toEqual([
      {
        kind: 'heat',
        severity: 'high',
        from: minute(30),
        to: minute(50),
        sampleCount: 20,
        peakTempC: 45,
        companions: [
          { name: 'charging', percentOfSamples: 75 },
          { name: 'load', percentOfSamples: 25 },
          { name: 'screenOff', percentOfSamples: 25 },
        ],
      },
    ]);
  });

  test('is not put down to a CPU figure that is a guess, or to a screen whose state is unknown', () => {
    const guessed = { batteryTempC: 44.9, cpuPercent: 99, cpuApproximate: true, screenOn: null };
    expect(findingsOf(hoursWith([30, guessed]))).toMatchObject([{ severity: 'elevated', companions: [] }]);
  });

  test('is not made of one stray value or a few warm minutes', () => {
    expect(findingsOf(hoursWith([1, { batteryPeakTempC: 80 }], [20, {}], [4, { batteryTempC: 41 }]))).toEqual([]);
  });

  test('lasts through a short dip, and ends at a long one or at a gap', () => {
    const hot = [10, { batteryTempC: 41 }];
    expect(findingsOf(hoursWith(hot, [5, {}], hot))).toHaveLength(1);
    expect(findingsOf(hoursWith(hot, [6, {}], hot))).toHaveLength(2);
    expect(findingsOf(hoursWith([30, hot[1]]).filter((_, index) => index < 40 || index > 44))).toHaveLength(2);
  });

  test('shows in one background sample', () => {
    expect(findingsOf(runs(5, (index) => ({ batteryTempC: index === 2 ? 43 : 30 })))).toMatchObject([
      { kind: 'heat', sampleCount: 1 },
    ]);
  });
});

test('high load counts when it is long, exact and with the screen off', () => {
  const dark = { cpuPercent: 92, screenOn: false };
  expect(findingsOf(hoursWith([20, dark]))).toMatchObject([{ kind: 'load', severity: 'high', meanPercent: 92 }]);
  expect(findingsOf(runs(3, () => ({ cpuPercent: 75 })))).toMatchObject([{ kind: 'load', severity: 'elevated' }]);
  for (const stretch of [
    [19, dark],
    [60, { ...dark, screenOn: true }],
    [60, { ...dark, cpuApproximate: true }],
  ]) {
    expect(findingsOf(hoursWith(stretch))).toEqual([]);
  }
  expect(findingsOf(runs(1, () => ({ cpuPercent: 99, intervalMs: HOUR })))).toEqual([]);
});

test('throttling is what the system reported, never a low clock', () => {
  expect(findingsOf(hoursWith([3, { thermalStatus: 'moderate' }], [1, { thermalStatus: 'critical' }]))).toMatchObject([
    { kind: 'throttling', severity: 'high', worst: 'critical', sampleCount: 4 },
  ]);
  expect(findingsOf(hoursWith([60, { coreMHz: [300, 300], cpuPercent: 100, thermalStatus: 'light' }]))).toEqual([]);
});

test('memory pressure is RAM that stays nearly full, or the system saying so', () => {
  expect(findingsOf(hoursWith([10, { ramUsedBytes: 7.6e9 }]))).toMatchObject([
    { kind: 'memory', peakPercent: 95, lowMemory: false },
  ]);
  expect(findingsOf(hoursWith([1, { lowMemory: true }]))).toMatchObject([{ kind: 'memory', lowMemory: true }]);
  expect(findingsOf(hoursWith([9, { ramUsedBytes: 7.6e9 }]))).toEqual([]);
});

test('storage is filling up when space was taken and not freed again, and almost full below a tenth', () => {
  expect(findingsOf(hoursWith([90, { storageFreeBytes: 50e9 }]))).toMatchObject([
    { kind: 'storage', severity: 'elevated', fromBytes: 64e9, freeBytes: 50e9, from: minute(29) },
  ]);
  expect(findingsOf(hoursWith([60, { storageFreeBytes: 50e9 }]))).toEqual([]);
  expect(findingsOf(runs(4, () => ({ storageFreeBytes: 6.4e9 })))).toMatchObject([
    { severity: 'high', fromBytes: null, freePercent: 5 },
  ]);
});

test('the most important come first, and a short list keeps the worst of each kind', () => {
  const warm = (minutes) => [
    [minutes, { batteryTempC: 41 }],
    [6, {}],
  ];
  const findings = findingsOf(
    hoursWith(...warm(6), ...warm(9), [1, { lowMemory: true }], [1, { thermalStatus: 'moderate' }]),
  );
  const named = (list) => list.map(({ kind, sampleCount }) => `${kind} ${sampleCount}`);
  expect(named(findings)).toEqual(['memory 1', 'heat 9', 'heat 6', 'throttling 1']);
  expect(named(leadingFindings(findings, 3))).toEqual(['memory 1', 'heat 9', 'throttling 1']);
});

test('whatever is missing, each finding lies within its samples and holds no NaN', () => {
  const maybe = (...values) => fc.constantFrom(null, ...values);
  const change = fc.record({
    cpuPercent: maybe(5, 95),
    batteryTempC: maybe(30, 47),
    ramUsedBytes: maybe(1e9, 7.9e9),
    ramTotalBytes: maybe(8e9),
    lowMemory: maybe(true, false),
    screenOn: maybe(true, false),
    storageFreeBytes: maybe(1e9, 60e9),
    storageTotalBytes: maybe(128e9),
    thermalStatus: fc.constantFrom('unknown', 'none', 'severe'),
  });
  fc.assert(
    fc.property(fc.array(change, { maxLength: 40 }), (changes) => {
      const samples = runs(changes.length, (index) => changes[index]);
      for (const finding of findingsOf(samples)) {
        expect(finding.from).toBeGreaterThanOrEqual(samples[0].takenAt - samples[0].coversMs);
        expect(finding.to).toBeGreaterThan(finding.from);
        expect(Object.values(finding)).not.toContainEqual(NaN);
      }
    }),
    { seed: 6, numRuns: 200 },
  );
});

test('load and memory must last their time between samples, whatever those stand for', () => {
  const twoBusyRuns = runs(6, (index) => ({ cpuPercent: index === 2 || index === 3 ? 92 : 5 }));
  expect(findingsOf(twoBusyRuns)).toEqual([]);
  const full = { ramUsedBytes: 7.3e9 };
  const thenOpened = someMinutes(1, SAMPLE_TIME + MINUTE, () => full);
  expect(findingsOf([...runs(5, (index) => (index === 4 ? full : {})), ...thenOpened])).toEqual([]);
});

test('an exact figure with the screen on does not pass for a check of load with the screen off', () => {
  const guessed = runs(90, () => ({ cpuPercent: 95, cpuApproximate: true }));
  expect(review([...guessed, ...someMinutes(1, SAMPLE_TIME + MINUTE)]).unchecked).toEqual(['load']);
});

describe('a night with the screen off', () => {
  const night = (perRun, change = () => ({})) =>
    runs(29, (index) => ({ batteryPercent: Math.round(100 - index * perRun), ...change(index) }));

  test.each([
    [1.5, 'high', 58],
    [1, 'elevated', 72],
  ])('that loses %d points a run is %s', (perRun, severity, toPercent) => {
    expect(findingsOf(night(perRun))).toMatchObject([{ kind: 'drain', severity, fromPercent: 100, toPercent }]);
  });

  test('is found from hourly runs that come late', () => {
    expect(findingsOf(night(1.5).filter((_, index) => index % 5 === 0))).toMatchObject([{ kind: 'drain' }]);
  });

  test('is no finding if the drain is slow, the screen was on now and then, or samples are few', () => {
    expect(findingsOf(night(0.7))).toEqual([]);
    expect(findingsOf(night(1.5, (index) => ({ screenOn: index % 6 === 0 })))).toEqual([]);
    expect(findingsOf(night(1.5).filter((_, index) => index % 7 === 0))).toEqual([]);
  });
});
