import { type } from 'arktype';
import { ALERT_TYPES, type AlertType } from './rules';

export const CHANNEL_OF = {
  cpu_high: 'cpu',
  ram_high: 'ram',
  temp_high: 'temperature',
  storage_low: 'storage',
} as const satisfies Record<AlertType, string>;

/** What a notification carries. It may come from an earlier release, so it is checked. */
export const tappedAlert = type({ type: type.enumerated(...ALERT_TYPES), firedAt: 'number' });

/** The metric's graph, with the time of the alert marked. */
export const graphLink = ({ type, firedAt }: typeof tappedAlert.infer) =>
  `/history?metric=${CHANNEL_OF[type]}&from=${firedAt}&to=${firedAt}` as const;
