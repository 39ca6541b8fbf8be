import { someMinutes } from '@/history/testing/aSample';
import { DAY, MINUTE } from '@/time';

/** A sample for each minute of some days, with every kind of finding and several drains in each day. */
export function troubledDays(days: number, endingAt: number) {
  const count = (days * DAY) / MINUTE;
  return someMinutes(count, endingAt, (index) => {
    const inCycle = index % 370;
    const charging = inCycle < 70;
    const strained = inCycle > 50 && inCycle < 110;
    return {
      charging,
      plug: charging ? 'ac' : 'none',
      batteryPercent: Math.round(charging ? 25 + inCycle : 95 - ((inCycle - 70) * 70) / 300),
      batteryTempC: (strained ? 44.3 : 31.7) + 2 * Math.sin(index / 9),
      cpuPercent: (strained ? 88.1 : 22.3) + 10 * Math.sin(index / 3),
      cpuPeakPercent: 99,
      cpuApproximate: inCycle > 300,
      screenOn: inCycle > 90,
      thermalStatus: strained ? 'severe' : 'none',
      ramUsedBytes: strained ? 7.5e9 : 5e9 + (index % 13) * 1e7,
      lowMemory: inCycle === 80,
      storageFreeBytes: Math.round(30e9 - (21e9 * index) / count),
    };
  });
}
