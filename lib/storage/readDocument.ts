import type * as z from 'zod/mini';

import type { ReadResult } from '@/types/repository';

import { decodeDocument } from './documents';
import type { KeyValueStorage } from './keyValueStorage';

export function readDocument<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodMiniType<Value>,
): Promise<ReadResult<Value>> {
  return storage.getItem(key).then(
    (text) => decodeDocument(text, schema),
    () => ({ status: 'unreadable', reason: 'readFailed' }),
  );
}
