import { zoneTempPath, zoneTypePath } from './paths';
import { readOne } from './testing/interpret';

function readZones(zones) {
  const entries = Object.entries(zones).flatMap(([name, text], zone) => [
    [zoneTypePath(zone), `${name}\n`],
    [zoneTempPath(zone), `${String(text)}\n`],
  ]);
  return readOne({}, Object.fromEntries(entries));
}

test.each(['cpu-1-3', 'cpuss-0-usr', 'tsens_tz_sensor5', 'mtktscpu', 'BIG', 'LITTLE', 'soc_max', 'x86_pkg_temp'])(
  '%s is on the processor',
  (name) => expect(readZones({ [name]: 52_300, gpu: 70_000, battery: 31_000 }).chipTempC).toBe(52.3),
);

test('the chip temperature is that of the hottest processor zone, in whatever unit', () => {
  const { zones, chipTempC } = readZones({ cpu0: 41_500, cpu1: 437, cpu2: 42 });
  expect(zones.map(({ tempC }) => tempC)).toEqual([41.5, 43.7, 42]);
  expect(chipTempC).toBe(43.7);
});

test.each([
  ['cpu-hw-trip-0', 95_000],
  ['lmh-dcvs-00', 75_000],
  ['soc', 87],
  ['pm8150b-vbat-lvl0', 4100],
  ['ibat-high', 450],
  ['cpu0', 105_000],
  ['cpu0', 125_000],
  ['cpu0', 127],
  ['cpu0', 0],
  ['cpu0', -22],
  ['cpu0', -40_000],
  ['cpu0', 'Invalid argument'],
])('%s at %s is no temperature', (name, text) => {
  expect(readZones({ [name]: text })).toMatchObject({ zones: [], chipTempC: null });
});

test.each([
  [
    { thermalStatus: 2, thermalHeadroom: 0.9 },
    { thermalStatus: 'moderate', thermalHeadroom: 0.9 },
  ],
  [
    { thermalStatus: 7, thermalHeadroom: NaN },
    { thermalStatus: 'unknown', thermalHeadroom: null },
  ],
  [{}, { thermalStatus: 'unknown', thermalHeadroom: null }],
])('%j reads as %j', (snapshot, expected) => expect(readOne(snapshot)).toMatchObject(expected));
