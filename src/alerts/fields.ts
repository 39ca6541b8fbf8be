import { type } from 'arktype';
import { fromCelsius, toCelsius, type TempUnit } from '@/i18n/temperature';
import type { AlertType } from './rules';
import { plainUnit, readTypedNumber } from './typedNumber';

export const FIELD_NAMES = ['threshold', 'sustainSeconds', 'cooldownMinutes'] as const;
export type FieldName = (typeof FIELD_NAMES)[number];

/** One number of a rule. `min` and `max` are in the stored unit, and `step` in the shown one. */
export interface RuleField {
  quantity: 'percent' | 'temperature' | 'seconds' | 'minutes';
  min: number;
  max: number;
  step: number;
  allows(value: unknown): value is number;
}

export type FieldProblem = 'notNumber' | 'ambiguous' | 'fraction' | 'range';

function ruleField(quantity: RuleField['quantity'], min: number, max: number, step: number): RuleField {
  return { quantity, min, max, step, allows: type.number.atLeast(min).atMost(max).allows };
}

const LOAD = ruleField('percent', 50, 100, 5);
const THRESHOLDS: Record<AlertType, RuleField> = {
  cpu_high: LOAD,
  ram_high: LOAD,
  temp_high: ruleField('temperature', 30, 70, 1),
  storage_low: ruleField('percent', 1, 50, 1),
};
const TIMES = { sustainSeconds: ruleField('seconds', 0, 3600, 15), cooldownMinutes: ruleField('minutes', 1, 1440, 5) };

export function fieldOf(alertType: AlertType, name: FieldName): RuleField {
  return name === 'threshold' ? THRESHOLDS[alertType] : TIMES[name];
}

type TypedUnit = [spelling: RegExp, toStored: (value: number, tempUnit: TempUnit) => number];

const TYPED_UNITS: Record<RuleField['quantity'], TypedUnit[]> = {
  percent: [[/^%?$/, (value) => value]],
  temperature: [
    [/^[°º˚度]?$/, toCelsius],
    // Russian and Arabic keyboards have their own letters for the units.
    [/^([°º˚]?[cсم]|℃)$/, (value) => value],
    [/^([°º˚]?[fف]|℉)$/, (value) => toCelsius(value, 'F')],
  ],
  seconds: [
    [/^(s|sec)?$/, (value) => value],
    [/^min$/, (value) => value * 60],
  ],
  minutes: [
    [/^(min)?$/, (value) => value],
    [/^h$/, (value) => value * 60],
  ],
};

/** Turns what was typed into the value to store. A typed unit wins over the user's own, whose symbol is `shownUnit`. */
export function parseField(
  field: RuleField,
  text: string,
  tempUnit: TempUnit,
  shownUnit = '',
): { value: number } | { problem: FieldProblem } {
  const typed = readTypedNumber(text);
  if ('problem' in typed) return typed;
  const unit = typed.unit === plainUnit(shownUnit) ? '' : typed.unit;
  const toStored = TYPED_UNITS[field.quantity].find(([spelling]) => spelling.test(unit))?.[1];
  if (!toStored) return { problem: 'notNumber' };

  // 111.2 °F must be exactly the 44 °C that a sensor reports, not a rounding error above it.
  const value = Number(toStored(typed.value, tempUnit).toFixed(9));
  if (!field.allows(value)) return { problem: 'range' };
  const isTime = field.quantity === 'seconds' || field.quantity === 'minutes';
  return isTime && !Number.isInteger(value) ? { problem: 'fraction' } : { value };
}

/** A stored value in the user's unit, to the two decimals that the editor shows. */
export function shownValue(field: RuleField, value: number, tempUnit: TempUnit): number {
  return Number((field.quantity === 'temperature' ? fromCelsius(value, tempUnit) : value).toFixed(2));
}

/** The next round number above or below a stored value, in the user's unit and within the range. */
export function stepValue(field: RuleField, value: number, direction: 1 | -1, tempUnit: TempUnit): number {
  const shown = (stored: number) => shownValue(field, stored, tempUnit);
  const steps = (direction === 1 ? Math.floor : Math.ceil)(shown(value) / field.step) + direction;
  return Math.min(Math.max(steps * field.step, shown(field.min)), shown(field.max));
}
