import { matchSorter } from 'match-sorter';

/** Returns, in order, the `values` whose text contains every word of `query`, ignoring case and accents. */
export function filterByWords<Value>(
  values: readonly Value[],
  query: string,
  getText: (value: Value) => string,
): readonly Value[] {
  const words = query
    .normalize()
    .split(/\s+/)
    .filter((word) => word !== '');

  return words.reduce(
    (matches, word) =>
      matchSorter(matches, word, {
        keys: [getText],
        threshold: matchSorter.rankings.CONTAINS,
        sorter: (rankedValues) => rankedValues,
      }),
    values,
  );
}
