import removeAccents from 'remove-accents';

/** `removeAccents` tests about 400 alternatives per character, so it receives only these. */
const NON_ASCII_PATTERN = /[\u0080-\uffff]+/g;

function foldText(text: string): string {
  return text.replace(NON_ASCII_PATTERN, (part) => removeAccents(part)).toLowerCase();
}

/**
 * Returns, in order, the `values` whose text contains every word of `query`, ignoring case and
 * accents.
 */
export function filterByWords<Value>(
  values: readonly Value[],
  query: string,
  getText: (value: Value) => string,
): readonly Value[] {
  const words = foldText(query.normalize()).match(/\S+/g);
  if (!words) return values;

  return values.filter((value) => {
    const text = foldText(getText(value));
    return words.every((word) => text.includes(word));
  });
}
