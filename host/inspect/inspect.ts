import type { FileTexts } from '@hardware/types';
import { replayAlerts } from '@/alerts/replay';
import { scoreHealth } from '@/health/score';
import { findDrains } from '@/history/drains';
import type { Capture } from '@/readings/capture';
import { Interpreter } from '@/readings/interpreter';
import { surveyDevice } from '@/readings/survey';
import { findThrottling } from '@/recordings/throttling';
import { surveyProbe } from './captureFile';

export type Inspection = Awaited<ReturnType<typeof inspect>>;

/** What the app makes of a capture. Like the app, it sees only the files that its survey asks for. */
export async function inspect(capture: Capture) {
  const survey = await surveyDevice(surveyProbe(capture));
  const interpreter = new Interpreter(survey, capture.calibration);
  const readings = capture.readings.map((snapshot) => {
    const files: FileTexts = {};
    for (const path of survey.request.paths) {
      const text = snapshot.files?.[path] ?? capture.files[path];
      if (text !== undefined) files[path] = text;
    }
    return interpreter.read({ ...snapshot, files });
  });
  const throttling = findThrottling(readings);
  return {
    device: interpreter.device,
    readings: readings.map((reading) => ({
      ...reading,
      coreMHz: reading.cores.map(({ mhz }) => mhz),
      healthScore: scoreHealth(reading).score,
    })),
    alerts: replayAlerts(readings),
    drains: findDrains(readings),
    throttling: throttling.verdict,
    throttledAfterMs: throttling.afterMs,
  };
}
