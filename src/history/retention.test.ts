import fc from 'fast-check';
import { aDataName, aStore } from '@/database/testing/aStore';
import { DAY, HOUR, MINUTE } from '@/time';
import { purgeSamples } from './retention';
import { countSamples, getSamples, saveSamples } from './samples';
import { aSample, SAMPLE_TIME as T } from './testing/aSample';

const YEAR = 365 * DAY;

/** A phone whose app starts anew for each purge. */
function aPhone() {
  const name = aDataName();
  const moment = { takenAt: T, elapsedMs: HOUR, bootCount: 3 };
  const phone = {
    moment,
    wait(ms) {
      moment.takenAt += ms;
      moment.elapsedMs += ms;
    },
    setClock: (byMs) => (moment.takenAt += byMs),
    reboot: (offMs = MINUTE) =>
      Object.assign(moment, { takenAt: moment.takenAt + offMs, elapsedMs: 0, bootCount: moment.bootCount + 1 }),
    store: aStore(name),
    async purge() {
      await aStore(name).write('purge', (session) => purgeSamples(session, moment));
      return countSamples(phone.store);
    },
  };
  return phone;
}

/** One sample in the middle of each of the last seven days. */
async function aPhoneWithAWeek() {
  const phone = aPhone();
  await saveSamples(
    phone.store,
    Array.from({ length: 7 }, (_, day) => aSample({ takenAt: T - (day + 0.5) * DAY })),
  );
  await phone.purge();
  return phone;
}

test('a sample is kept for exactly seven days', async () => {
  const phone = aPhone();
  await saveSamples(phone.store, [aSample({ takenAt: T - 7 * DAY - 1 }), aSample({ takenAt: T - 7 * DAY })]);
  expect(await phone.purge()).toBe(1);
  phone.wait(1);
  expect(await phone.purge()).toBe(0);
});

test('time spent switched off counts', async () => {
  const phone = await aPhoneWithAWeek();
  phone.reboot(3 * DAY);
  expect(await phone.purge()).toBe(4);
  phone.reboot(10 * DAY);
  expect(await phone.purge()).toBe(0);
});

test.each([
  ['a day', DAY],
  ['a year', YEAR],
])('a clock set %s ahead and back deletes nothing', async (_, leapMs) => {
  const phone = await aPhoneWithAWeek();
  phone.setClock(leapMs);
  expect(await phone.purge()).toBe(7);
  await saveSamples(phone.store, [aSample({ takenAt: phone.moment.takenAt })]);
  phone.wait(HOUR);
  phone.reboot();
  expect(await phone.purge()).toBe(8);
  phone.setClock(-leapMs);
  expect(await phone.purge()).toBe(8);
});

test('a phone that boots a year ahead deletes nothing', async () => {
  const phone = await aPhoneWithAWeek();
  phone.reboot(YEAR);
  expect(await phone.purge()).toBe(7);
  phone.reboot(-YEAR);
  expect(await phone.purge()).toBe(7);
});

test('under a clock that stays ahead, samples go at their true age', async () => {
  const phone = await aPhoneWithAWeek();
  phone.setClock(YEAR);
  await saveSamples(phone.store, [aSample({ takenAt: phone.moment.takenAt + DAY / 2 })]);
  const counts = [];
  for (let day = 0; day < 8; day++) {
    phone.wait(DAY);
    counts.push(await phone.purge());
  }
  expect(counts).toEqual([7, 6, 5, 4, 3, 2, 1, 0]);
});

test('a device with no uptime clock still purges, and survives a leap of a year', async () => {
  const phone = await aPhoneWithAWeek();
  Object.assign(phone.moment, { takenAt: T + 2 * DAY, elapsedMs: null, bootCount: null });
  expect(await phone.purge()).toBe(5);
  phone.setClock(YEAR);
  expect(await phone.purge()).toBe(5);
});

test('however the clock is set within one boot, no sample goes before it is a week old', async () => {
  const step = fc.record({
    waitMs: fc.integer({ min: HOUR, max: 2 * DAY }),
    leapMs: fc.constantFrom(0, 0, HOUR, 3 * DAY, -3 * DAY, YEAR, -YEAR),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 14 }), async (steps) => {
      const phone = aPhone();
      const saved = [];
      for (const { waitMs, leapMs } of steps) {
        phone.wait(waitMs);
        phone.setClock(leapMs);
        saved.push({ ...phone.moment });
        await saveSamples(phone.store, [aSample({ takenAt: phone.moment.takenAt })]);
        await phone.purge();
        const kept = (await getSamples(phone.store, { from: -Infinity, to: Infinity })).map(({ takenAt }) => takenAt);
        const young = saved.filter(({ elapsedMs }) => phone.moment.elapsedMs - elapsedMs <= 7 * DAY);
        expect(kept).toEqual(expect.arrayContaining(young.map(({ takenAt }) => takenAt)));
      }
    }),
    { seed: 7, numRuns: 15 },
  );
});

test.each([7, 'text', {}, { last: {}, formerClocks: [] }, { last: { takenAt: T }, formerClocks: [null] }])(
  'a damaged note of the clock, %j, neither stops a purge nor widens it',
  async (damaged) => {
    const phone = await aPhoneWithAWeek();
    await phone.store.setValue('retention', damaged);
    phone.wait(DAY);
    expect(await phone.purge()).toBe(6);
  },
);
