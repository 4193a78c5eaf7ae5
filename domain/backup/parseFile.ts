import * as z from 'zod/mini';

import {
  FILE_FORMAT,
  fileHeaderSchema,
  jobBundleSchema,
  type BackupFile,
  type JobBundle,
  type ProgressListener,
} from '@/types/backup';
import { SCHEMA_VERSION } from '@/types/primitives';
import type { RestoreProblem } from '@/types/restore';
import { mapInBatches } from '@/utils/mapInBatches';

import { findHeaderDefect, findJobDefect, hasDuplicateIds } from './findDefects';
import { describeDamage, RESTORE_PROBLEMS } from './problems';

export type ParseResult = { file: BackupFile } | { problem: RestoreProblem };

const envelopeSchema = z.looseObject({ format: z.literal(FILE_FORMAT) });

/** Long enough to include the `format` field, also after an editor has sorted the keys. */
const PREFIX_LENGTH = 1000;

function hasFormatField(text: string): boolean {
  // UTF-16 that is read as UTF-8 has a NUL beside each character.
  const prefix = text.slice(0, PREFIX_LENGTH).replace(/[\s\0]/g, '');
  const formatField = `"format":"${FILE_FORMAT}"`;
  return prefix.includes(formatField) || `{${formatField}`.startsWith(prefix);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.startsWith('\uFEFF') ? text.slice(1) : text);
  } catch {
    return undefined;
  }
}

function describeInvalidField(error: z.core.$ZodError): string {
  return `has a missing or invalid value at ${error.issues[0]?.path.join('.') || 'its start'}.`;
}

/** Returns the bundle, or a sentence about its first defect. */
function parseBundle(value: unknown, index: number): JobBundle | string {
  const { data, error } = jobBundleSchema.safeParse(value);
  if (error) return `Job ${index + 1} ${describeInvalidField(error)}`;
  const defect = findJobDefect(data);
  return defect ? `Job ${index + 1} ${defect}` : data;
}

function createDamageResult(defect: string): ParseResult {
  return { problem: describeDamage(defect) };
}

/** Validates the whole of `text`. Unknown fields are dropped. */
export async function parseFile(text: string, onProgress: ProgressListener): Promise<ParseResult> {
  // A decoder puts U+FFFD in place of invalid bytes. An exported file holds it only as an escape.
  if (hasFormatField(text) && text.includes('\uFFFD'))
    return { problem: RESTORE_PROBLEMS.encoding };

  const json = parseJson(text);
  if (json === undefined && hasFormatField(text)) return { problem: RESTORE_PROBLEMS.truncated };
  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) return { problem: RESTORE_PROBLEMS.foreign };
  if (Number(envelope.schemaVersion) > SCHEMA_VERSION) return { problem: RESTORE_PROBLEMS.newer };

  const { data: header, error } = fileHeaderSchema.safeParse(envelope);
  if (error) return createDamageResult(`It ${describeInvalidField(error)}`);
  const headerDefect = findHeaderDefect(header);
  if (headerDefect) return createDamageResult(headerDefect);
  if (!Array.isArray(envelope.jobs)) return createDamageResult('It has no list of jobs.');
  if (header.kind === 'job' && envelope.jobs.length !== 1) {
    return createDamageResult('A shared job file must hold exactly one job.');
  }

  const results = await mapInBatches(envelope.jobs, onProgress, parseBundle);
  const jobDefect = results.find((result) => typeof result === 'string');
  if (jobDefect) return createDamageResult(jobDefect);
  const jobs = results.filter((result) => typeof result !== 'string');
  if (hasDuplicateIds(jobs.map(({ job }) => job)))
    return createDamageResult('It lists a job twice.');
  return { file: { ...header, jobs } };
}
