import { data as currencies } from 'currency-codes';

const CODES_WITHOUT_MINOR_UNIT = new Set(
  currencies.filter(({ digits }) => digits === 0).map(({ code }) => code),
);

/** Returns the number of decimals that amounts in `currency` are rounded to and printed with. */
export function getCurrencyDecimalCount(currency: string): number {
  return CODES_WITHOUT_MINOR_UNIT.has(currency) ? 0 : 2;
}
