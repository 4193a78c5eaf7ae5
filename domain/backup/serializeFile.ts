import type { FileHeader, JobBundle } from '@/types/backup';

/**
 * Returns JSON with ASCII characters only. An editor that changes the encoding cannot corrupt it,
 * and Hermes holds it at one byte per character.
 */
function serializeAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function serializeBundle({ job, snapshots, signatures }: JobBundle): string {
  return serializeAscii({ job, snapshots, signatures });
}

/**
 * Returns the text of a file in chunks, one job per line. `jobTexts` come from `serializeBundle`.
 */
export function serializeFile(header: FileHeader, jobTexts: readonly string[]): string[] {
  const openHeader = serializeAscii(header).slice(0, -1);
  const lines = jobTexts.map((text, index) => `${index === 0 ? '' : ','}\n${text}`);
  return [`${openHeader},"jobs":[`, ...lines, '\n]}\n'];
}
