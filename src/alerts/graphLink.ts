import { type } from 'arktype';
import { DAY, HOUR } from '@/time';
import { ALERT_TYPES, type AlertType } from './rules';

export const CHANNEL_OF = {
  cpu_high: 'cpu',
  ram_high: 'ram',
  temp_high: 'temperature',
  storage_low: 'storage',
} as const satisfies Record<AlertType, string>;

/** What a notification carries. It may come from an earlier release, so it is checked. */
export const tappedAlert = type({ type: type.enumerated(...ALERT_TYPES), firedAt: 'number' });

/** The metric's graph around the alert: an hour of it, or a day for storage, which changes slowly. */
export function graphLink(alert: typeof tappedAlert.infer, now: number) {
  const length = alert.type === 'storage_low' ? DAY : HOUR;
  const to = Math.round(Math.max(alert.firedAt, Math.min(alert.firedAt + length / 2, now)));
  return `/history?metric=${CHANNEL_OF[alert.type]}&from=${to - length}&to=${to}` as const;
}
