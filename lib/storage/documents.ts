import * as z from 'zod/mini';

import { MAX_DOCUMENT_BYTES } from '@/types/limits';
import { SCHEMA_VERSION } from '@/types/primitives';
import type { ReadResult } from '@/types/repository';
import { countUtf8Bytes } from '@/utils/countUtf8Bytes';

/**
 * iOS moves a shorter value from its file to the manifest non-atomically, so a crash can lose it.
 */
const MIN_DOCUMENT_LENGTH = 1025;

const envelopeSchema = z.object({ schemaVersion: z.int(), data: z.optional(z.unknown()) });

/** Returns the text to store for `data`. Throws when it exceeds `MAX_DOCUMENT_BYTES`. */
export function encodeDocument(data: unknown): string {
  const text = JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
  const sizeBytes = countUtf8Bytes(text);
  if (sizeBytes > MAX_DOCUMENT_BYTES) {
    throw new RangeError(`Document size ${sizeBytes} exceeds ${MAX_DOCUMENT_BYTES} bytes`);
  }
  return text.padEnd(MIN_DOCUMENT_LENGTH);
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** A null `text` means that the key is absent. */
export function decodeDocument<Value>(
  text: string | null,
  schema: z.ZodMiniType<Value>,
): ReadResult<Value> {
  if (text === null) return { status: 'missing' };

  const envelope = parseEnvelope(text);
  if (envelope?.schemaVersion !== SCHEMA_VERSION) {
    const isNewer = envelope !== null && envelope.schemaVersion > SCHEMA_VERSION;
    return { status: 'unreadable', reason: isNewer ? 'newer' : 'invalid' };
  }

  const result = schema.safeParse(envelope.data);
  return result.success
    ? { status: 'found', value: result.data }
    : { status: 'unreadable', reason: 'invalid' };
}
