import type { Probe } from '../../modules/hardware/src/types';
import { Interpreter } from '../../src/readings/interpreter';
import { surveyDevice } from '../../src/readings/survey';

/** Reads a probe as the app does. */
export async function readerOf(probe: Probe) {
  const survey = await surveyDevice(probe);
  const interpreter = new Interpreter(survey);
  return { device: interpreter.device, read: async () => interpreter.read(await probe.snapshot(survey.request)) };
}
