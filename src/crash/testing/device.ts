// The reporter's surroundings on Android: the build's config, its files and React Native's error handler.
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { setConsent } from '../consent';
import { folder } from '../folder';
import { listQueue } from '../queue';
import { QueueingReporter } from '../reporter';

/** React Native's own handler, which ends the process after a fatal error. */
export const systemHandler = jest.fn();

beforeEach(() => {
  setConsent(false);
  systemHandler.mockReset();
  Object.assign(Platform.constants, { Manufacturer: 'Google', Model: 'Pixel 8', Release: '16' });
});

afterEach(() => {
  globalThis.__DEV__ = true;
});

export function setBuild(extra, { version = '1.2.3', development = false } = {}) {
  Constants.expoConfig = { version, extra };
  globalThis.__DEV__ = development;
}

/** A new process: only the files are left from the one before. */
export function launch(reporter = new QueueingReporter()) {
  ErrorUtils.setGlobalHandler(systemHandler);
  reporter.init();
  return reporter;
}

export const queuedReports = () => listQueue().map((name) => JSON.parse(folder.read(name)));
