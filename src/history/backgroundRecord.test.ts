import { aStore } from '@/database/testing/aStore';
import { DAY, HOUR, MINUTE } from '@/time';
import { getBackgroundRecord } from './backgroundRecord';
import { saveSamples } from './samples';
import { aBackgroundSample, aSample, SAMPLE_TIME as NOW } from './testing/aSample';

/** A run every quarter of an hour, from so many hours ago to so many hours ago. */
const runs = (from, to) =>
  Array.from({ length: (from - to) * 4 + 1 }, (_, run) =>
    aBackgroundSample({ takenAt: NOW - from * HOUR + run * 15 * MINUTE }),
  );
const aVisit = (hoursAgo) => [aSample({ takenAt: NOW - hoursAgo * HOUR })];

async function recordOf(samples, circumstances = {}) {
  const store = aStore();
  await saveSamples(store, samples);
  const usual = { now: NOW, bootedAt: NOW - 9 * DAY, intervalMs: 15 * MINUTE, limits: { standbyBucket: 10 } };
  return getBackgroundRecord(store, { ...usual, ...circumstances });
}

test('the last background sample is the newest that does not lie ahead', async () => {
  const ahead = aBackgroundSample({ takenAt: NOW + 365 * DAY });
  expect(await recordOf([...runs(2, 0.5), ...aVisit(0), ahead])).toEqual({
    lastSampleAt: NOW - HOUR / 2,
    heldBack: null,
  });
});

test.each([
  ['a fresh install', [], {}, null],
  ['one late run', aVisit(0.75), {}, null],
  ['a night of deferred jobs', [...runs(30, 9), ...runs(1, 0)], {}, null],
  ['a phone that was switched off', aVisit(30), { bootedAt: NOW - 10 * MINUTE }, null],
  ['three hours at an hourly interval', aVisit(3), { intervalMs: HOUR }, null],
  ['three hours with no run', aVisit(3), {}, 'skipped'],
  ['runs that stopped yesterday', runs(60, 20), {}, 'skipped'],
  ['a restricted app', runs(24, 0), { limits: { restricted: true } }, 'restricted'],
  ['the rare bucket', runs(24, 0), { limits: { standbyBucket: 40 } }, 'restricted'],
])('held back, given %s', async (_, samples, circumstances, heldBack) => {
  expect((await recordOf(samples, circumstances)).heldBack).toBe(heldBack);
});

test('the last background sample is found without reading the others', async () => {
  const store = aStore();
  const queries = jest.spyOn(store, 'query');
  await getBackgroundRecord(store, { now: NOW, bootedAt: NOW, intervalMs: MINUTE, limits: { restricted: true } });
  const [[sql, args]] = queries.mock.calls;
  expect(await store.query(`explain query plan ${sql}`, args)).toMatchObject([
    { detail: expect.stringContaining('INDEX samples_background') },
  ]);
});
