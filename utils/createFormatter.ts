import { format } from 'date-fns/format';

import type { Dimensions } from '@/types/item';
import { RATE_DECIMAL_COUNT } from '@/types/limits';
import type { UnitSystem } from '@/types/primitives';

import { getCurrencyDecimalCount } from './currency';
import { toLocalNoon } from './dates';
import { roundHalfUp } from './roundHalfUp';
import {
  getUnitSymbol,
  toPrintedTotalVolume,
  toPrintedUnits,
  TOTAL_VOLUME_DECIMAL_COUNTS,
  type Measure,
} from './units';

/** The app's text is English, so month and day names do not follow `languageTag`. */
const DATE_PATTERNS = {
  full: 'EEE d MMMM yyyy',
  long: 'd MMMM yyyy',
  medium: 'd MMM yyyy',
  mediumWithTime: 'd MMM yyyy, HH:mm',
  short: 'EEE d MMM',
  day: 'dd',
  month: 'MMM',
};

interface FormatterOptions {
  languageTag: string;
  unitSystem: UnitSystem;
  currency: string;
}

/** Every method takes stored (metric) values and prints them in `unitSystem`. */
export interface Formatter {
  unitSystem: UnitSystem;
  formatNumber(value: number, minDecimalCount?: number): string;
  formatPercent(percent: number): string;
  formatMoney(amount: number, currency?: string): string;
  /** Prints up to 4 decimals and no unit. Without `measure`, `rate` is not converted. */
  formatRate(rate: number, measure?: 'volumeRate' | 'distanceRate'): string;
  /** For an item or a room. */
  formatVolume(volumeM3: number): string;
  /** For a job: the volume that is priced. */
  formatTotalVolume(volumeM3: number): string;
  formatDimensions(dimensions: Dimensions): string;
  formatArea(areaM2: number): string;
  formatHeight(heightM: number): string;
  formatDistance(distanceKm: number): string;
  formatWeight(weightKg: number): string;
  /** `date` is `YYYY-MM-DD`. */
  formatDate(date: string, style: keyof typeof DATE_PATTERNS): string;
  /** Prints `timestamp` in the device's time zone. */
  formatTimestamp(timestamp: string | Date, style: keyof typeof DATE_PATTERNS): string;
}

export function createFormatter({
  languageTag,
  unitSystem,
  currency,
}: FormatterOptions): Formatter {
  // Constructing an Intl.NumberFormat costs far more than formatting with one.
  const numberFormats = new Map<string, Intl.NumberFormat>();

  function formatDecimal(
    value: number,
    minDecimalCount: number,
    maxDecimalCount: number,
    currencyCode?: string,
  ): string {
    const cacheKey = `${minDecimalCount}-${maxDecimalCount}-${currencyCode}`;
    const numberFormat =
      numberFormats.get(cacheKey) ??
      new Intl.NumberFormat(languageTag, {
        minimumFractionDigits: minDecimalCount,
        maximumFractionDigits: maxDecimalCount,
        ...(currencyCode && { style: 'currency', currency: currencyCode }),
      });
    numberFormats.set(cacheKey, numberFormat);
    // Intl's rounding mode differs between iOS and Android, so it receives a rounded value.
    return numberFormat.format(roundHalfUp(value, maxDecimalCount));
  }

  function formatNumber(value: number, minDecimalCount = 0): string {
    return formatDecimal(value, minDecimalCount, RATE_DECIMAL_COUNT);
  }

  function appendUnit(text: string, measure: Measure): string {
    return `${text} ${getUnitSymbol(measure, unitSystem)}`;
  }

  function formatMeasure(value: number, measure: Measure, minDecimalCount = 0): string {
    const printedValue = toPrintedUnits(value, measure, unitSystem);
    return appendUnit(formatNumber(printedValue, minDecimalCount), measure);
  }

  return {
    unitSystem,
    formatNumber,
    formatPercent: (percent) => `${formatNumber(percent)}%`,
    formatMoney(amount, currencyCode = currency) {
      const decimalCount = getCurrencyDecimalCount(currencyCode);
      return formatDecimal(amount, decimalCount, decimalCount, currencyCode);
    },
    formatRate(rate, measure) {
      const value = measure ? toPrintedUnits(rate, measure, unitSystem) : rate;
      return formatDecimal(value, getCurrencyDecimalCount(currency), RATE_DECIMAL_COUNT, currency);
    },
    formatVolume: (volumeM3) => formatMeasure(volumeM3, 'volume', unitSystem === 'metric' ? 2 : 0),
    formatTotalVolume(volumeM3) {
      const volume = toPrintedTotalVolume(volumeM3, unitSystem);
      return appendUnit(formatNumber(volume, TOTAL_VOLUME_DECIMAL_COUNTS[unitSystem]), 'volume');
    },
    formatDimensions({ lengthCm, widthCm, heightCm }) {
      const sides = [lengthCm, widthCm, heightCm].map((sideCm) =>
        formatNumber(toPrintedUnits(sideCm, 'dimension', unitSystem)),
      );
      return appendUnit(sides.join(' × '), 'dimension');
    },
    formatArea: (areaM2) => formatMeasure(areaM2, 'area'),
    formatHeight: (heightM) => formatMeasure(heightM, 'height'),
    formatDistance: (distanceKm) => formatMeasure(distanceKm, 'distance'),
    formatWeight: (weightKg) => formatMeasure(weightKg, 'weight'),
    formatDate: (date, style) => format(toLocalNoon(date), DATE_PATTERNS[style]),
    formatTimestamp: (timestamp, style) => format(new Date(timestamp), DATE_PATTERNS[style]),
  };
}
