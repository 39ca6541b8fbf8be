import { resolve } from 'node:path';
import { run } from './run';

const EXPO_ENV = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' };

/** Runs one of the commands that come with the expo package. */
export function runExpo(command: 'cli' | 'autolinking', args: string[], cwd?: string) {
  return run(process.execPath, [resolve('node_modules/expo/bin', command), ...args], { cwd, env: EXPO_ENV });
}
