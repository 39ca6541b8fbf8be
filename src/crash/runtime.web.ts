import type { Runtime } from './types';

export const runtime: Runtime = {
  describeDevice: () => ({ deviceModel: 'Web browser' }),

  watchErrors(onError) {
    addEventListener('error', (event) => void onError(event.error ?? event.message, 'error'));
    addEventListener('unhandledrejection', (event) => void onError(event.reason, 'rejection'));
  },
};
