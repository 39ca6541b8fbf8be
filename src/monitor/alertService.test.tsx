import { getEventPage } from '@/alerts/events';
import { notifications } from '@/alerts/testing/fakeNotifications';
import { notifier } from '@/alerts/notifier';
import { aDataName, aStore } from '@/database/testing/aStore';
import { createLocale } from '@/i18n/locale';
import { aReading } from '@/readings/testing/reading';
import { DAY, HOUR, MINUTE, SECOND } from '@/time';
import { AlertService } from './alertService';

const HOT = { batteryTempC: 46 };
let dataName;
let time;

beforeEach(async () => {
  // Android runs no timer while the app is paused, so nothing here may wait for one.
  jest.useFakeTimers();
  notifications.reset();
  await notifier.ask('Alerts');
  dataName = aDataName();
  time = { wall: Date.UTC(2026, 0, 15, 12), uptime: 5 * HOUR, bootCount: 7 };
});

function wait(ms) {
  time.wall += ms;
  time.uptime += ms;
}

function reboot(downMs = MINUTE) {
  time = { wall: time.wall + downMs, uptime: 30 * SECOND, bootCount: time.bootCount && time.bootCount + 1 };
}

const read = (values = HOT) =>
  aReading({ takenAt: time.wall, awakeMs: time.uptime, elapsedMs: time.uptime, bootCount: time.bootCount, ...values });

function readingsFor(ms, stepMs, values = HOT) {
  return Array.from({ length: ms / stepMs }, () => (wait(stepMs), read(values)));
}

/** A new process on the same data. */
function start({ onboardingDone = true, tempUnit = 'C' } = {}) {
  const store = aStore(dataName);
  const clock = { now: () => time.wall, monotonicMs: () => time.uptime };
  const locale = createLocale({ language: 'en', tempUnit });
  const alerts = new AlertService({ store, clock, locale, settings: { onboardingDone } });
  const settle = () => jest.advanceTimersByTimeAsync(0);
  return {
    store,
    alerts,
    settle,
    events: () => getEventPage(store, 100),
    async inFront(ms, values = HOT) {
      if (!alerts.inFront) alerts.onResume();
      for (let passed = 0; passed < ms; passed += 2 * SECOND) {
        await settle();
        wait(2 * SECOND);
        alerts.onReading(read(values));
      }
      await settle();
    },
    inBackground: (values = HOT) => alerts.checkBackground(readingsFor(4 * SECOND, 2 * SECOND, values)),
  };
}

async function expectAlerts(count) {
  expect(await start().events()).toHaveLength(count);
  expect(notifications.shown).toHaveLength(count);
}

describe('no second alert within the cooldown', () => {
  const disturbances = [
    ['a restart', () => {}],
    ['the clock is set a day ahead', () => (time.wall += DAY)],
    ['the clock is set a day back', () => (time.wall -= DAY)],
    ['a reboot', () => reboot(0)],
    ['a reboot that sets the clock a year back', () => reboot(-365 * DAY)],
  ];

  describe.each([7, null])('with the boot count %s', (bootCount) => {
    test.each(disturbances)('after %s, and one again when it is over', async (_, disturb) => {
      time.bootCount = bootCount;
      await start().inFront(62 * SECOND);
      await expectAlerts(1);

      disturb();
      await start().inFront(2 * MINUTE);
      wait(26 * MINUTE);
      await start().inBackground();
      await expectAlerts(1);

      wait(2 * MINUTE);
      await start().inBackground();
      await expectAlerts(2);
    });
  });

  test('when the clock is changed while the app is open', async () => {
    const app = start();
    await app.inFront(62 * SECOND);
    time.wall += DAY;
    await app.inFront(2 * MINUTE);
    time.wall -= 2 * DAY;
    await app.inFront(2 * MINUTE);
    await expectAlerts(1);
  });

  test('in front, after a background run in another process', async () => {
    const app = start();
    await app.inFront(4 * SECOND, {});
    await start().inBackground();
    await app.inFront(2 * MINUTE);
    await expectAlerts(1);
  });

  test('when a recording and the foreground see the same heat', async () => {
    const app = start();
    const follow = app.alerts.followRecording();
    await app.inFront(2 * SECOND, {});
    for (const reading of readingsFor(70 * SECOND, 2 * SECOND)) {
      app.alerts.onReading(reading);
      await follow({ ...reading, elapsedMs: reading.elapsedMs - 100, takenAt: reading.takenAt - 100 });
    }
    await app.settle();
    await expectAlerts(1);
  });
});

test.each([7, 3])('an alert from before a long shutdown holds nothing back (boot %d to 5)', async (bootCount) => {
  time = { ...time, uptime: MINUTE, bootCount };
  await start().inBackground();
  time = { wall: time.wall + DAY, uptime: MINUTE, bootCount: 5 };
  await start().inBackground();
  await expectAlerts(2);
});

test('a shorter cooldown takes effect at once', async () => {
  const app = start();
  await app.inFront(3 * MINUTE);
  await app.alerts.changeRule('temp_high', { cooldownMinutes: 1 });
  await app.inFront(2 * SECOND);
  await expectAlerts(2);
  expect([...notifications.shade.keys()]).toEqual(['temp_high']);
});

test('a pause and a new threshold each start the sustain time over', async () => {
  const app = start();
  await app.inFront(50 * SECOND);
  app.alerts.onPause();
  await app.inFront(50 * SECOND);
  await app.alerts.changeRule('temp_high', { threshold: 46 });
  await app.inFront(60 * SECOND);
  await expectAlerts(0);
  await app.inFront(2 * SECOND);
  await expectAlerts(1);
});

test('an approximate CPU figure and a stray value fire nothing, in front or in the background', async () => {
  const app = start();
  const guessed = { cpuPercent: 100, cpuApproximate: true };
  await app.inFront(2 * MINUTE, guessed);
  await app.inBackground(guessed);
  await app.inFront(2 * SECOND, { batteryTempC: 80 });
  await app.inFront(2 * MINUTE, {});
  await app.alerts.checkBackground([read({}), read({ batteryTempC: 80 })]);
  await expectAlerts(0);
});

test('nothing fires until first launch is over', async () => {
  const app = start({ onboardingDone: false });
  await app.inFront(2 * MINUTE);
  await app.inBackground();
  await expectAlerts(0);
});

test('a background run follows the stored rule and the chosen unit', async () => {
  await start().alerts.changeRule('temp_high', { threshold: 35 });
  await start({ tempUnit: 'F' }).inBackground({ batteryTempC: 40 });
  expect(notifications.shown).toMatchObject([
    { title: 'High temperature', body: 'The battery reached 104\u00a0°F. Your threshold is 95\u00a0°F.' },
  ]);
});

test('a rule out of range is refused, and nothing of it is stored', async () => {
  const { alerts } = start();
  await expect(alerts.changeRule('temp_high', { enabled: false, threshold: 120 })).rejects.toThrow('cannot be 120');
  await start().inBackground();
  await expectAlerts(1);
});

test('ticks do no database work, calm or within a cooldown', async () => {
  const app = start();
  await app.inFront(62 * SECOND);
  const calls = [jest.spyOn(app.store, 'read'), jest.spyOn(app.store, 'write')];
  await app.inFront(2 * MINUTE);
  await app.inFront(2 * MINUTE, {});
  calls.forEach((call) => expect(call).not.toHaveBeenCalled());
});

test('an alert that cannot be stored is notified once, tried once a minute, and listed when it can be', async () => {
  const app = start();
  const alter = (sql) => start().store.write('alter', (session) => session.execute(sql));
  await alter("create trigger refuse before insert on alert_events begin select raise(abort, 'no room'); end");
  const write = jest.spyOn(app.store, 'write');
  await app.inFront(62 * SECOND);
  const firedAt = time.wall;
  await app.inFront(3 * MINUTE);
  expect(notifications.shown).toHaveLength(1);
  expect(app.alerts.unsaved).toHaveLength(1);
  expect(write).toHaveBeenCalledTimes(4);

  await alter('drop trigger refuse');
  await app.inFront(MINUTE);
  await expectAlerts(1);
  expect(await app.events()).toMatchObject([{ firedAt, value: 46, threshold: 45, read: false }]);
  expect(app.alerts).toMatchObject({ unsaved: [], unreadCount: 1 });
});

describe('a recording', () => {
  async function feed(follow, readings) {
    for (const reading of readings) await follow(reading);
  }

  test('keeps its sustain time when the app is paused', async () => {
    const { alerts } = start();
    const follow = alerts.followRecording();
    await feed(follow, readingsFor(40 * SECOND, 5 * SECOND));
    alerts.onPause();
    await feed(follow, readingsFor(25 * SECOND, 5 * SECOND));
    await expectAlerts(1);
  });

  test('lists at import only the alerts that were missed, silently and once', async () => {
    const readings = readingsFor(80 * MINUTE, 5 * SECOND);
    await feed(start().alerts.followRecording(), readings.slice(0, 100));
    reboot(DAY);
    await start().inBackground();

    const app = start();
    await feed(app.alerts.followImport(), readings);
    await feed(app.alerts.followImport(), readings);
    const minutes = (await app.events()).slice(1).map(({ firedAt }) => (firedAt - readings[0].takenAt) / MINUTE);
    expect(minutes).toEqual([61, 31, 1]);
    expect(notifications.shown).toHaveLength(2);
    expect(app.alerts.unreadCount).toBe(4);
  });
});
