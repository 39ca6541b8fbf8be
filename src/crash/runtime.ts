import { Platform, type PlatformAndroidStatic } from 'react-native';
import type { Runtime } from './types';

interface Hermes {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
}

export const runtime: Runtime = {
  describeDevice() {
    const { Manufacturer, Model, Release } = (Platform as PlatformAndroidStatic).constants;
    return { deviceModel: `${Manufacturer} ${Model}`, osVersion: `Android ${Release}` };
  },

  watchErrors(onError) {
    const handOver = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
      const reprieve = onError(error, isFatal ? 'fatal' : 'error');
      if (reprieve) void reprieve.then(() => handOver(error, isFatal));
      else handOver(error, isFatal);
    });

    // React Native tracks rejections only in development, where replacing its tracker would silence its warning.
    if (__DEV__) return;
    (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, reason) => void onError(reason, 'rejection'),
    });
  },
};
