import Big from 'big.js';

import type { NumberRange } from '@/types/limits';
import type { DeviceLocale } from '@/types/services';

import type { Formatter } from './createFormatter';
import { formatCount } from './formatCount';
import { parseDecimal } from './parseDecimal';
import { roundHalfUp } from './roundHalfUp';
import { toDisplayUnits, toStoredUnits, type Measure } from './units';

export interface NumberInputRules {
  /** In stored (metric) units. */
  range: NumberRange;
  /** Maximum number of decimals, in the displayed units. */
  decimalCount: number;
  /** Makes the field follow the unit system. */
  measure?: Measure;
}

type InputLocale = Pick<Formatter, 'unitSystem' | 'formatNumber'> &
  Pick<DeviceLocale, 'decimalSeparator'>;

function convertForDisplay(
  value: number,
  { measure }: NumberInputRules,
  locale: InputLocale,
): number {
  return measure ? toDisplayUnits(value, measure, locale.unitSystem) : value;
}

/** Returns the editable text of a stored `value`: displayed units, and no grouping. */
export function formatNumberInput(
  value: number | null,
  rules: NumberInputRules,
  locale: InputLocale,
): string {
  if (value === null) return '';
  const displayedValue = roundHalfUp(convertForDisplay(value, rules, locale), rules.decimalCount);
  return String(displayedValue).replace('.', locale.decimalSeparator);
}

/** Returns the stored value of typed `text`, or the message that tells the user what is allowed. */
export function readNumberInput(
  text: string,
  rules: NumberInputRules,
  locale: InputLocale,
): { value: number } | { error: string } {
  const { range, decimalCount, measure } = rules;
  // Converted bounds are rounded inward, so that both can be typed.
  const min = new Big(convertForDisplay(range.min, rules, locale))
    .round(decimalCount, Big.roundUp)
    .toNumber();
  const max = new Big(convertForDisplay(range.max, rules, locale))
    .round(decimalCount, Big.roundDown)
    .toNumber();
  const typedValue = parseDecimal(text, locale.decimalSeparator);
  const hasTooManyDecimals =
    typedValue !== null && roundHalfUp(typedValue, decimalCount) !== typedValue;

  if (hasTooManyDecimals && decimalCount > 0) {
    return { error: `Use at most ${formatCount(decimalCount, 'decimal')}` };
  }
  if (typedValue === null || hasTooManyDecimals || typedValue < min || typedValue > max) {
    const kind = decimalCount === 0 ? 'whole number' : 'number';
    return {
      error: `Enter a ${kind} from ${locale.formatNumber(min)} to ${locale.formatNumber(max)}`,
    };
  }
  const value = measure ? toStoredUnits(typedValue, measure, locale.unitSystem) : typedValue;
  // Binary error in the conversion can take a typed bound outside the range of the schema.
  return { value: Math.min(Math.max(value, range.min), range.max) };
}
