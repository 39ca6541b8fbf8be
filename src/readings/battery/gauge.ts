import type { RawBattery } from '@hardware/types';
import { DAY } from '@/time';
import type { Calibration } from '../calibration';
import { within } from '../values';
import { isWholeVolts, type Battery } from './battery';

/** No phone drains 10 A, and none that is awake drains under 10 mA. */
const MAX_DRAIN_MA = 10_000;
const MAX_CHARGE_MA = 20_000;
const MAX_CHARGE_MAH = 30_000;
const CAPACITY_MAH = { min: 1000, max: 20_000 };
/** Below this, the level's rounding alone moves the estimate by more than 5 %. */
const MIN_LEVEL_FOR_CAPACITY = 20;
const MAX_CYCLES = 10_000;
/** A gauge can lag half a minute behind the cable, so a belief gives way only to a minute of readings against it. */
const READINGS_TO_OVERTURN = 30;

type Belief = 'currentUnit' | 'chargeUnit' | 'drainSign';

/** Reads current and charge, whose units and signs differ by vendor, and learns those as it goes. */
export class Gauge {
  private doubts: Record<Belief, number> = { currentUnit: 0, chargeUnit: 0, drainSign: 0 };
  private sawCable = false;

  constructor(public calibration: Calibration) {}

  read(raw: RawBattery, battery: Battery) {
    const currentMa = this.currentMa(raw.currentNow, battery);
    const chargeMah = this.chargeMah(raw.chargeCounter, battery.level);
    const level = within(battery.level, MIN_LEVEL_FOR_CAPACITY);
    // Whole volts would put the power out by up to a quarter.
    const voltageMv = isWholeVolts(raw.voltage) ? null : battery.voltageMv;
    return {
      currentMa,
      powerW: currentMa === null || voltageMv === null ? null : (currentMa * voltageMv) / 1e6,
      chargeMah,
      capacityMah:
        chargeMah === null || level === null
          ? null
          : within((chargeMah * 100) / level, CAPACITY_MAH.min, CAPACITY_MAH.max),
      cycleCount: within(raw.cycleCount, 1, MAX_CYCLES),
      timeToFullMs: battery.status === 'charging' ? within(raw.chargeTimeRemainingMs, 1, 2 * DAY) : null,
    };
  }

  private currentMa(raw: number | null | undefined, { status, plug, level }: Battery): number | null {
    const charging = status === 'charging';
    const draining = status === 'discharging' || (!charging && plug === 'none');
    const unplugged = draining && (plug ?? 'none') === 'none';
    this.sawCable ||= !unplugged;
    if (raw == null) return null;
    const size = within(Math.abs(raw), 0, MAX_CHARGE_MA * 1000);
    // A gauge that measures nothing says 0 or -1.
    if (size === null || (size <= 1 && (charging || draining))) return null;

    if (size >= (draining ? MAX_DRAIN_MA : MAX_CHARGE_MA)) this.observe('currentUnit', 'micro', true);
    else if (unplugged) this.observe('currentUnit', 'milli', this.calibration.currentUnit === null);
    else if (this.calibration.currentUnit === null && (draining || (charging && level !== 100))) {
      this.observe('currentUnit', size < MAX_DRAIN_MA ? 'milli' : 'micro', true);
    }
    if (unplugged) this.observe('drainSign', raw > 0 ? 1 : -1, this.calibration.drainSign === null && !this.sawCable);
    if (charging && raw < 0 && this.calibration.drainSign === 1 && !this.calibration.chargesNegative) {
      this.calibration = { ...this.calibration, chargesNegative: true };
    }

    const { currentUnit, drainSign, chargesNegative } = this.calibration;
    // The trickle into a full battery looks the same in both units.
    if (currentUnit === null) return null;
    const ma = currentUnit === 'micro' ? size / 1000 : size;
    if (ma === 0) return 0;
    if (draining) return -ma;
    // On a weak charger the battery drains while its status says charging. Only a gauge with a known sign shows that.
    if (drainSign === -1 || chargesNegative) return Math.sign(raw) === drainSign ? -ma : ma;
    return charging ? ma : Math.sign(raw) * -(drainSign ?? -1) * ma;
  }

  private chargeMah(raw: number | null | undefined, level: number | null): number | null {
    const counter = within(raw, 2, MAX_CHARGE_MAH * 1000);
    if (counter === null) return null;
    if (counter > MAX_CHARGE_MAH) this.observe('chargeUnit', 'micro', true);
    // The last percent of a battery fits in the same range in µAh.
    else if (level === null || level > 1) this.observe('chargeUnit', 'milli', this.calibration.chargeUnit === null);
    const { chargeUnit } = this.calibration;
    if (chargeUnit === null) return null;
    return chargeUnit === 'micro' ? counter / 1000 : counter;
  }

  private observe<Key extends Belief>(belief: Key, seen: Calibration[Key], decisive: boolean) {
    if (this.calibration[belief] !== seen) {
      if (!decisive && ++this.doubts[belief] < READINGS_TO_OVERTURN) return;
      this.calibration = { ...this.calibration, [belief]: seen };
    }
    this.doubts[belief] = 0;
  }
}
