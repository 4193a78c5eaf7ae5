import type { ProgressListener } from '@/types/backup';

import { yieldToEventLoop } from './yieldToEventLoop';

const BATCH_SIZE = 5;

/** Maps `values` one at a time. Before each batch it reports progress and lets the UI render. */
export async function mapInBatches<Value, Result>(
  values: readonly Value[],
  onProgress: ProgressListener,
  mapValue: (value: Value, index: number) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, value] of values.entries()) {
    if (index % BATCH_SIZE === 0) {
      onProgress({ doneCount: index, totalCount: values.length });
      await yieldToEventLoop();
    }
    results.push(await mapValue(value, index));
  }
  return results;
}
