import * as z from 'zod/mini';

import { convertDigitsToAscii } from '@/utils/parseDecimal';

export const INVALID_EMAIL_MESSAGE = 'An e-mail address looks like name@example.com';

const emailSchema = z.email({ pattern: z.regexes.unicodeEmail });

/** A slash within the first 6 digits follows an area code. A later one starts a second number. */
const FIRST_NUMBER_PATTERN = /\+?(?:(?:\d\s*){2,6}\/\s*)?\d[\d\s().\u2010-\u2015-]*/;
const MIN_PHONE_DIGIT_COUNT = 3;

/**
 * Returns the first number in `phone` as digits with an optional plus, or null when it has none.
 */
export function parsePhoneNumber(phone: string): string | null {
  // The trunk prefix in "+44 (0)20" is not dialled.
  const text = convertDigitsToAscii(phone).replace(/(\+\d+\s*)\(0\)/, '$1');
  const number = FIRST_NUMBER_PATTERN.exec(text)?.[0].replace(/[^+\d]/g, '');

  return number && number.length >= MIN_PHONE_DIGIT_COUNT ? number : null;
}

export function isEmailAddress(email: string): boolean {
  return emailSchema.safeParse(email).success;
}

export function createEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
