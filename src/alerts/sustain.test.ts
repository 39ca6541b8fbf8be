import { aReading } from '@/readings/testing/reading';
import { MINUTE, SECOND } from '@/time';
import { replayAlerts } from './replay';
import { DEFAULT_RULES, isExposed } from './rules';
import { findBackgroundBreaches, Sustain } from './sustain';

const START = Date.UTC(2026, 0, 15, 12);
const at = (second, values = {}) =>
  aReading({ awakeMs: second * SECOND, elapsedMs: second * SECOND, takenAt: START + second * SECOND, ...values });
/** A reading every 2 s, both ends included. */
const ticks = (from, to, values = {}) =>
  Array.from({ length: (to - from) / 2 + 1 }, (_, index) => at(from + 2 * index, values));
const firedSeconds = (readings) => replayAlerts(readings).map(({ awakeMs }) => awakeMs / SECOND);
const HOT = { batteryTempC: 46 };

describe('the default rules', () => {
  test.each([
    ['cpu_high', { cpuPercent: 90 }, { cpuPercent: 89.99 }],
    ['ram_high', { ramPercent: 90 }, { ramPercent: 89.99 }],
    ['temp_high', { batteryTempC: 45 }, { batteryTempC: 44.9, chipTempC: 95 }],
    ['storage_low', { storageFreePercent: 9.99 }, { storageFreePercent: 10 }],
  ])('%s fires after 60 s past its edge, and never short of it', (type, past, short) => {
    expect(replayAlerts(ticks(0, 120, past))).toEqual([{ type, awakeMs: MINUTE }]);
    expect(replayAlerts(ticks(0, 120, short))).toEqual([]);
  });

  test('an approximate CPU figure never fires', () => {
    expect(replayAlerts(ticks(0, 300, { cpuPercent: 100, cpuApproximate: true }))).toEqual([]);
  });

  test('a condition that goes on fires again after 30 minutes', () => {
    expect(firedSeconds(ticks(0, 3700, HOT))).toEqual([60, 1860, 3660]);
  });

  test('each type has its own cooldown', () => {
    const readings = [...ticks(0, 60, HOT), ...ticks(62, 130, { ...HOT, ramPercent: 95 })];
    expect(replayAlerts(readings).map(({ type }) => type)).toEqual(['temp_high', 'ram_high']);
  });

  test('readings with only an awake time are enough', () => {
    const bare = { ...HOT, takenAt: null, elapsedMs: null, bootCount: null };
    expect(firedSeconds(ticks(0, 1900, bare))).toEqual([60, 1860]);
  });
});

describe('the sustain time starts over', () => {
  test.each([
    ['a dip', { cpuPercent: 89 }],
    ['a missing value', { cpuPercent: null }],
    ['an approximate figure', { cpuPercent: 99, cpuApproximate: true }],
  ])('after %s', (_, odd) => {
    const busy = { cpuPercent: 99 };
    expect(firedSeconds([...ticks(0, 50, busy), at(52, odd), ...ticks(54, 130, busy)])).toEqual([114]);
  });

  test('after a pause in the readings', () => {
    expect(firedSeconds([...ticks(0, 50, HOT), ...ticks(80, 150, HOT)])).toEqual([140]);
  });

  test('after the phone slept', () => {
    const woken = ticks(52, 130, HOT).map((reading) => ({ ...reading, elapsedMs: reading.awakeMs + MINUTE }));
    expect(firedSeconds([...ticks(0, 50, HOT), ...woken])).toEqual([112]);
  });

  test('but not after the wall clock is changed', () => {
    expect(firedSeconds([...ticks(0, 20, HOT), ...ticks(22, 130, { ...HOT, takenAt: START * 2 })])).toEqual([60]);
  });
});

test('one stray value is not enough even with no sustain time', () => {
  const rules = { ...DEFAULT_RULES, temp_high: { ...DEFAULT_RULES.temp_high, sustainSeconds: 0 } };
  const sustain = new Sustain();
  const found = [at(0), at(2, HOT), at(4), at(6, HOT), at(8, HOT)].map((reading) => sustain.follow(reading, rules));
  expect(found).toEqual([[], [], [], [], [{ type: 'temp_high', value: 46, threshold: 45 }]]);
});

describe('a background run', () => {
  const types = (readings, rules = DEFAULT_RULES) => findBackgroundBreaches(readings, rules).map(({ type }) => type);

  test('needs the condition in both readings', () => {
    expect(types([at(0, HOT), at(2, HOT)])).toEqual(['temp_high']);
    expect(types([at(0), at(2, HOT)])).toEqual([]);
    expect(types([at(0, HOT), at(2)])).toEqual([]);
    expect(types([at(0, HOT)])).toEqual([]);
  });

  test('leaves out a rule that is off', () => {
    const rules = { ...DEFAULT_RULES, temp_high: { ...DEFAULT_RULES.temp_high, enabled: false } };
    expect(types([at(0, HOT), at(2, HOT)], rules)).toEqual([]);
  });
});

test('CPU usage counts as exposed before its first figure', () => {
  expect(isExposed('cpu_high', aReading({ cpuPercent: null }))).toBe(true);
  expect(isExposed('cpu_high', aReading({ cpuPercent: null, cpuSource: null }))).toBe(false);
  expect(isExposed('temp_high', aReading({ batteryTempC: null }))).toBe(false);
});
