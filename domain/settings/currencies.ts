import { rankings } from 'match-sorter';

import { COMMON_CURRENCY_CODES, CURRENCIES, type Currency } from '@/data/currencies';
import { rankByWords } from '@/utils/rankByWords';

/** The device region can supply a `code` that is newer than the list. It is then its own name. */
export function getCurrency(code: string): Currency {
  return (
    CURRENCIES.find((currency) => currency.code === code) ?? { code, name: code, keywords: [] }
  );
}

/**
 * Returns the currencies that match every word of `query`. The current and common ones lead ties.
 */
export function searchCurrencies(query: string, currentCode: string): Currency[] {
  const leadingCodes = [...new Set([currentCode, ...COMMON_CURRENCY_CODES])];
  const currencies = [
    ...leadingCodes.map(getCurrency),
    ...CURRENCIES.filter(({ code }) => !leadingCodes.includes(code)),
  ];

  return rankByWords(currencies, query.match(/\S+/g) ?? [], {
    keys: ['code', 'name', 'keywords'],
    threshold: rankings.WORD_STARTS_WITH,
  });
}
