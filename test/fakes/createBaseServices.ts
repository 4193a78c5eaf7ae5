import { TEST_NOW } from '@/test/builders';
import type { Services } from '@/types/services';

import { MemoryFiles } from './MemoryFiles';
import { MemoryRepository } from './MemoryRepository';

let idCount = 0;

/** Returns the fakes that need no React Native. A test changes the time by assigning `clock.now`. */
export function createBaseServices() {
  const clock = { now: new Date(TEST_NOW), getNow: () => clock.now };
  return {
    repository: new MemoryRepository(),
    files: new MemoryFiles(),
    locale: { languageTag: 'en-IE', regionCode: 'IE', currencyCode: 'EUR', decimalSeparator: '.' },
    clock,
    createId: () => `id-${String((idCount += 1)).padStart(9, '0')}`,
  } satisfies Partial<Services>;
}
