type DecimalSeparator = '.' | ',';

/** Captures the sign, the integer part, its grouping character and the fraction. */
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(-?)(\d*|[1-9]\d{0,2}([, '])\d{3}(?:\3\d{3})*)(?:\.(\d*))?$/,
  ',': /^(-?)(\d*|[1-9]\d{0,2}([. '])\d{3}(?:\3\d{3})*)(?:,(\d*))?$/,
};

/** Arabic-Indic, Persian and full-width digits. In each range, the low 4 bits are the digit. */
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

export function convertDigitsToAscii(text: string): string {
  return text.replace(NON_ASCII_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

function convertToAscii(text: string, decimalSeparator: DecimalSeparator): string {
  return convertDigitsToAscii(text)
    .replace(/[\u00A0\u2009\u202F\u066C]/g, ' ')
    .replace(/[\u2212\uFF0D]/g, '-')
    .replace(/\u066B/g, decimalSeparator)
    .replace(/\uFF0E/g, '.')
    .replace(/\uFF0C/g, ',')
    .replace(/\u2019/g, "'");
}

/**
 * Returns the number in `text`, or null when `text` is not a number. Both decimal separators are
 * accepted; `decimalSeparator` decides only ambiguous text such as `1,250`.
 */
export function parseDecimal(text: string, decimalSeparator: DecimalSeparator): number | null {
  const asciiText = convertToAscii(text.trim(), decimalSeparator);
  const otherSeparator = decimalSeparator === '.' ? ',' : '.';
  const match =
    NUMBER_PATTERNS[decimalSeparator].exec(asciiText) ??
    NUMBER_PATTERNS[otherSeparator].exec(asciiText);
  if (!match) return null;

  const [, sign = '', integerPart = '', , fraction = ''] = match;
  const value = Number(`${sign}${integerPart.replace(/\D/g, '')}.${fraction}`);
  // Adding 0 converts -0 to 0.
  return Number.isFinite(value) ? value + 0 : null;
}
