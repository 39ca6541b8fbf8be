import { storeEvents } from '@/alerts/testing/storeEvents';
import { aStore } from '@/database/testing/aStore';
import { saveSamples } from '@/history/samples';
import { aBackgroundSample, aSample, SAMPLE_TIME, someMinutes } from '@/history/testing/aSample';
import { aFile, importText } from '@/recordings/testing/files';
import { HOUR, MINUTE, SECOND } from '@/time';
import { gatherEvidence } from './rangeEvidence';

const LAST_HOUR = { from: SAMPLE_TIME - HOUR, to: SAMPLE_TIME };

async function evidenceOf(samples, store = aStore()) {
  await saveSamples(store, samples);
  return gatherEvidence(store, LAST_HOUR);
}

test('time spent hot counts 40 and 45 °C themselves, and nothing from before the range', async () => {
  const early = aBackgroundSample({ takenAt: LAST_HOUR.from + 5 * MINUTE, batteryTempC: 41 });
  const minutes = someMinutes(4, SAMPLE_TIME, (index) => ({ batteryTempC: [39.9, 40, 44.9, 45][index] }));
  expect((await evidenceOf([early, ...minutes])).heat).toEqual([
    { limitC: 40, ms: 8 * MINUTE },
    { limitC: 45, ms: MINUTE },
  ]);
});

test('without a temperature, time spent hot is unknown and not zero', async () => {
  const { heat } = await evidenceOf(someMinutes(2, SAMPLE_TIME, () => ({ batteryTempC: null })));
  expect(heat.map(({ ms }) => ms)).toEqual([null, null]);
});

test('it has the alerts of its range only', async () => {
  const store = aStore();
  await storeEvents(store, 12, SAMPLE_TIME - MINUTE);
  expect((await evidenceOf(someMinutes(2), store)).alerts).toHaveLength(4);
});

describe('an hour at 42 °C in background samples stays one', () => {
  const hotRuns = [0, 1, 2, 3, 4].map((run) =>
    aBackgroundSample({ takenAt: LAST_HOUR.from + run * 15 * MINUTE, batteryTempC: 42 }),
  );
  const expectWholeHour = ({ review, heat }) => expect([review.coveredMs, heat[0].ms]).toEqual([HOUR, HOUR]);

  test('with a glance at the app before each', async () => {
    const glances = hotRuns
      .slice(1)
      .map(({ takenAt }) => aSample({ takenAt: takenAt - MINUTE, coversMs: 10 * SECOND, batteryTempC: 42 }));
    expectWholeHour(await evidenceOf([...hotRuns, ...glances]));
  });

  test('with a recording of the phone as it dozed', async () => {
    const store = aStore();
    await saveSamples(store, hotRuns);
    const dozing = (index) => ({ sleptMs: index && 235 * SECOND, screenOn: false, battery: { temperature: 420 } });
    await importText(store, aFile(15, dozing, { startedAt: LAST_HOUR.from + 20 * SECOND }));
    expectWholeHour(await gatherEvidence(store, LAST_HOUR));
  });
});
