import { MAX_LENGTHS } from '@/types/limits';

/**
 * Returns `name` followed by `suffixText` in brackets, shortened to fit the length limit of a name.
 */
export function appendNameSuffix(name: string, suffixText: string): string {
  const suffix = ` (${suffixText})`;
  const prefix = name.slice(0, MAX_LENGTHS.name - suffix.length).replace(/[\ud800-\udbff]$/, '');
  return `${prefix}${suffix}`.trim();
}
