import { matchSorter, type MatchSorterOptions } from 'match-sorter';

/** Returns the `values` that match all of `words`, ordered by their rank for the last word. */
export function rankByWords<Value>(
  values: Value[],
  words: string[],
  options: MatchSorterOptions<Value>,
): Value[] {
  return words.reduce(
    (matches, word) =>
      matchSorter(matches, word, {
        ...options,
        // The default tie-breaker, `localeCompare`, is slow on Hermes.
        baseSort: (first, second) => first.index - second.index,
      }),
    values,
  );
}
