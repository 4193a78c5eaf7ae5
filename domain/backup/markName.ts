import { MAX_LENGTHS } from '@/types/limits';

/** Returns `name` followed by `mark` in brackets, shortened to fit the length limit of a name. */
export function markName(name: string, mark: string): string {
  const suffix = ` (${mark})`;
  const prefix = name.slice(0, MAX_LENGTHS.name - suffix.length).replace(/[\ud800-\udbff]$/, '');
  return `${prefix}${suffix}`.trim();
}
