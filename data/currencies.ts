import { data as isoEntries } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  /** Countries and everyday names that a search matches. */
  keywords: string[];
}

/** ISO 4217 entries that no customer pays in: funds, metals, units of account and test codes. */
const EXCLUDED_CODES = new Set(
  `BOV CHE CHW CLF COU CUC MXV USN UYI UYW VED
  XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX`.split(/\s+/),
);

const SYNONYMS: Record<string, string[]> = {
  GBP: ['British', 'UK', 'England', 'Scotland', 'Wales'],
  USD: ['American', 'USA'],
  JPY: ['Japanese'],
  CNY: ['Chinese'],
  PLN: ['Polish'],
  HUF: ['Hungarian'],
  ZAR: ['South African'],
};

export const COMMON_CURRENCY_CODES = ['EUR', 'GBP', 'USD', 'CAD', 'AUD', 'NZD'];

/** In order of `code`. */
export const CURRENCIES: Currency[] = isoEntries
  .filter(({ code }) => !EXCLUDED_CODES.has(code))
  .map(({ code, currency, countries }) => ({
    code,
    name: currency.trim(),
    keywords: [...countries, ...(SYNONYMS[code] ?? [])],
  }));
