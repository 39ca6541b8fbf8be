import type { FileTexts, Snapshot } from '@hardware/types';
import { Interpreter } from '../interpreter';
import { surveyDevice } from '../survey';
import type { Kernel } from './kernel';

export function readOne(snapshot: Partial<Snapshot>, files: FileTexts = {}) {
  return new Interpreter({ build: {}, files }).read({ awakeMs: 0, ...snapshot });
}

/** Surveys the kernel and takes a first reading, as the app does at its start. */
export async function watch(kernel: Kernel) {
  const survey = await surveyDevice(kernel);
  const interpreter = new Interpreter(survey);
  const read = async () => interpreter.read(await kernel.snapshot(survey.request));
  const tick = async (ms = 2000) => {
    const truth = kernel.run(ms);
    return { truth, ...(await read()) };
  };
  const ticks = async (count: number) => {
    const readings = [];
    while (readings.length < count) readings.push(await tick());
    return readings;
  };
  return { survey, interpreter, first: await read(), read, tick, ticks };
}
