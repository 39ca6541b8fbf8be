import type { Store } from '@/database/store';
import { isCooling, type Moment } from './cooldown';
import { claimAlert, type Alert } from './events';
import type { AlertRule, AlertType } from './rules';

/** Remembers what holds each cooldown, so that a condition that goes on costs no database work. */
export class CooldownGate {
  private readonly holders = new Map<AlertType, Moment>();

  constructor(private readonly store: Store) {}

  /** True if the alert was stored. If the write fails it rejects, and the alert still holds the cooldown here. */
  async pass(rule: AlertRule, alert: Alert): Promise<boolean> {
    const known = this.holders.get(alert.type);
    if (known && isCooling(rule, known, alert)) return false;
    this.holders.set(alert.type, alert);
    const holder = await claimAlert(this.store, rule, alert);
    if (holder) this.holders.set(alert.type, holder);
    return holder === null;
  }
}
