import { summarize } from '@/history/minute';
import type { Reading } from '@/readings/types';
import { MINUTE, SECOND } from '@/time';
import { AlertService } from './alertService';
import type { Core } from './core';
import { HistoryService } from './historyService';
import { TICK_MS } from './sampler';
import { Sensor } from './sensor';

/** Starting the process and JavaScript is load, and raises the clocks for a moment longer. */
const SETTLE_MS = 3 * SECOND;

const sleep = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** Takes one background sample, stores it and checks it for alerts. */
export async function runInBackground(core: Core): Promise<void> {
  const { settings, clock } = core;
  await settings.load();
  // Without a database the settings are unknown, and an alert could not keep its cooldown.
  if (!settings.onboardingDone) return;
  const history = core.service(HistoryService);

  // A sensor of its own, so that it shortens no window of the live one.
  const sensor = new Sensor(core.hardware.probe, core.store);
  await sensor.getSurvey();
  const readings: Reading[] = [];
  for (const waitMs of [SETTLE_MS, TICK_MS, TICK_MS]) {
    await sleep(waitMs);
    // The app was opened meanwhile: that would read as load, and the foreground samples now.
    if (history.inFront) return;
    readings.push(await sensor.read());
  }

  // The first reading only starts the CPU counters.
  const [start, first, second] = readings as [Reading, Reading, Reading];
  const takenAt = second.takenAt ?? clock.now();
  const sample = summarize([first, second], {
    takenAt,
    coversMs: second.awakeMs - start.awakeMs,
    intervalMs: settings.backgroundIntervalMin * MINUTE,
    origin: 'background',
  });
  try {
    await history.save(sample, { ...second, takenAt });
  } finally {
    // A full disk fails the write just when the storage alert is due.
    await core.service(AlertService).checkBackground([first, second]);
  }
}
