import { type } from 'arktype';

const uuid = type(/^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i).describe('a UUID');

/** Everything a crash report may hold, for the app and the backend alike. Any other field is discarded. */
export const crashReport = type({
  '+': 'delete',
  id: uuid,
  installId: uuid,
  appVersion: '0 < string <= 100',
  deviceModel: '0 < string <= 200',
  occurredAt: '0 <= number.integer <= 8640000000000000',
  message: 'string',
  stack: 'string',
  breadcrumbs: 'string[] <= 1000',
  'kind?': "'fatal' | 'error' | 'render' | 'rejection' | 'background' | 'native' | 'anr'",
  'osVersion?': 'string <= 100',
});

export type CrashReport = typeof crashReport.infer;
export type CrashKind = NonNullable<CrashReport['kind']>;
