export type Unit = 'micro' | 'milli';

/** What has been learned about this phone's battery gauge. Null is not known yet. */
export interface Calibration {
  currentUnit: Unit | null;
  chargeUnit: Unit | null;
  /** The sign of the current while the battery drains. Android documents negative. */
  drainSign: 1 | -1 | null;
  /** Whether the current was seen negative while charging. Some gauges give only its size. */
  chargesNegative: boolean;
}

const unit = (value: unknown) => (value === 'micro' || value === 'milli' ? value : null);

/** Whatever is missing or damaged is learned again. */
export function parseCalibration(stored: unknown): Calibration {
  const { currentUnit, chargeUnit, drainSign, chargesNegative }: Partial<Record<keyof Calibration, unknown>> =
    stored ?? {};
  return {
    currentUnit: unit(currentUnit),
    chargeUnit: unit(chargeUnit),
    drainSign: drainSign === 1 || drainSign === -1 ? drainSign : null,
    chargesNegative: chargesNegative === true,
  };
}
