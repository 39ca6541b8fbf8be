import { readOne } from '@/readings/testing/interpret';
import { aReading } from '@/readings/testing/reading';
import { scoreHealth } from './score';

test.each([
  [{}, 100, 'good'],
  [{ cpuPercent: 69.99 }, 100, 'good'],
  [{ cpuPercent: 70 }, 90, 'good'],
  [{ cpuPercent: 89.5, ramPercent: 89.5 }, 80, 'good'],
  [{ cpuPercent: 90 }, 80, 'good'],
  [{ ramPercent: 90 }, 80, 'good'],
  [{ batteryTempC: 39.9 }, 100, 'good'],
  [{ batteryTempC: 40 }, 90, 'good'],
  [{ batteryTempC: 44.9 }, 90, 'good'],
  [{ batteryTempC: 45 }, 75, 'fair'],
  [{ chipTempC: 95, thermalStatus: 'severe' }, 100, 'good'],
  [{ storageFreePercent: 10 }, 100, 'good'],
  [{ storageFreePercent: 9.99 }, 80, 'good'],
  [{ batteryHealth: 'cold' }, 85, 'good'],
  [{ cpuPercent: 95, ramPercent: 95, batteryTempC: 41 }, 50, 'fair'],
  [{ cpuPercent: 95, ramPercent: 95, batteryHealth: 'dead' }, 45, 'attention'],
  [
    { cpuPercent: 95, ramPercent: 95, batteryTempC: 50, storageFreePercent: 1, batteryHealth: 'overheat' },
    0,
    'attention',
  ],
])('%j scores %d, %s', (overrides, score, label) => {
  expect(scoreHealth(aReading(overrides))).toMatchObject({ score, label, metricCount: 5 });
});

test('an approximate or unavailable metric costs nothing, and the score does not rest on it', () => {
  const reading = aReading({
    cpuPercent: 99,
    cpuApproximate: true,
    ramPercent: null,
    batteryTempC: 46,
    batteryHealth: 'unknown',
  });
  expect(scoreHealth(reading)).toEqual({
    score: 75,
    label: 'fair',
    metricCount: 2,
    factors: [
      { metric: 'cpu', status: 'approximate', penalty: 0 },
      { metric: 'ram', status: 'unavailable', penalty: 0 },
      { metric: 'temperature', status: 'high', penalty: 25 },
      { metric: 'storage', status: 'normal', penalty: 0 },
      { metric: 'battery', status: 'unavailable', penalty: 0 },
    ],
  });
});

test('with no metric there is no score', () => {
  expect(scoreHealth(readOne({}))).toMatchObject({ score: null, label: null, metricCount: 0 });
});
