import fc from 'fast-check';

import { compareVectors, mergeVectors } from '@/domain/backup/versionVectors';

it.each<[Record<string, number>, Record<string, number>, string]>([
  [{ a: 1 }, { a: 1 }, 'equal'],
  [{ a: 1 }, { a: 2 }, 'older'],
  [{ a: 1, b: 1 }, { a: 1 }, 'newer'],
  [{ a: 1, b: 1 }, { a: 2 }, 'concurrent'],
])('compares %j with %j as %s', (vector, other, expectedOrder) => {
  expect(compareVectors(vector, other)).toBe(expectedOrder);
});

it('merges to a vector that is newer than both inputs', () => {
  const launchIds = fc.constantFrom('a', 'b', 'c');
  const vectors = fc.dictionary(launchIds, fc.integer({ min: 1, max: 5 }));

  fc.assert(
    fc.property(vectors, vectors, launchIds, (first, second, launchId) => {
      const merged = mergeVectors(first, second, launchId);
      expect([compareVectors(merged, first), compareVectors(merged, second)]).toEqual([
        'newer',
        'newer',
      ]);
    }),
    { seed: 1 },
  );
});
