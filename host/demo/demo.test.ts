import { describe, expect, test } from '@jest/globals';
import { findDrains } from '@/history/drains';
import { Interpreter } from '@/readings/interpreter';
import { DAY, HOUR, MINUTE } from '@/time';
import { readerOf } from '../testing/reader';
import { openDemo } from './demo';

describe.each([0.5, 7, 20.4])('started at hour %d', (hour) => {
  const startedAt = new Date(2026, 5, 17).getTime() + hour * HOUR;

  test('within ten minutes the phone games, heats, throttles, charges and sleeps', async () => {
    let now = startedAt;
    const { device, read } = await readerOf((await openDemo({ now: () => now })).probe);
    expect(device.clusters.map(({ name, cores }) => [name, cores.length])).toEqual([
      ['Cortex-A510', 4],
      ['Cortex-A715', 3],
      ['Cortex-X3', 1],
    ]);
    await read();
    const readings = [];
    while ((now += 2000) < startedAt + 10 * MINUTE) readings.push(await read());

    for (const reading of readings) {
      expect(reading).toMatchObject({ cpuSource: 'idle_counters', cpuApproximate: false, cycleCount: 287 });
      expect([reading.cpuPercent, reading.chipTempC, reading.currentMa]).not.toContain(null);
    }
    expect(readings[0].batteryTempC).toBeLessThan(40);
    const hot = readings.find(({ thermalStatus }) => thermalStatus === 'severe');
    expect(hot.takenAt - startedAt).toBeLessThan(3 * MINUTE);
    expect(hot.cores[7].mhz).toBeLessThan(2000);
    expect(readings.some(({ batteryStatus, currentMa }) => batteryStatus === 'charging' && currentMa > 0)).toBe(true);
    expect(readings.some(({ screenOn }) => screenOn === false)).toBe(true);
  });

  test('its week ends now, with gaps, charging, heat, a drain with the screen off and filling storage', async () => {
    const samples = (await openDemo({ now: () => startedAt })).past.samples();
    const steps = samples.slice(1).map((sample, at) => sample.takenAt - samples[at].takenAt);
    expect(samples.at(-1).takenAt).toBe(startedAt);
    expect(startedAt - samples[0].takenAt).toBeGreaterThan(7 * DAY - HOUR);
    expect(Math.min(...steps)).toBeGreaterThan(0);
    expect(Math.max(...steps)).toBeGreaterThan(5 * HOUR);
    expect(samples.filter(({ cpuPercent }) => cpuPercent === null)).toEqual([]);
    expect(new Set(samples.map(({ origin }) => origin))).toEqual(new Set(['foreground', 'background']));
    expect(samples.some(({ charging }) => charging)).toBe(true);
    expect(samples.some(({ batteryTempC }) => batteryTempC >= 45)).toBe(true);
    expect(findDrains(samples).some((drain) => drain.screenOnPercent < 10 && drain.percentPerHour > 5)).toBe(true);
    expect(samples[0].storageFreeBytes - samples.at(-1).storageFreeBytes).toBeGreaterThan(5e9);
  });

  test('it has two finished recordings of 40 minutes, one of them throttled', async () => {
    const recordings = (await openDemo({ now: () => startedAt })).past.recordings();
    const found = Object.entries(recordings).map(([id, text]) => {
      const [header, ...snapshots] = text
        .trimEnd()
        .split('\n')
        .map((line) => JSON.parse(line));
      const { stopped } = snapshots.pop();
      const interpreter = new Interpreter(header);
      const statuses = snapshots.map((snapshot) => interpreter.read(snapshot).thermalStatus);
      return [id, (snapshots.at(-1).takenAt - header.startedAt) / MINUTE, statuses.includes('moderate'), stopped];
    });
    expect(found).toEqual([
      ['demo-medium-graphics', 40, false, 'user'],
      ['demo-highest-graphics', 40, true, 'user'],
    ]);
  });
});
