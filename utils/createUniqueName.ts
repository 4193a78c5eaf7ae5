import { MAX_LENGTHS } from '@/types/limits';

/** Returns `baseName`, or else `baseName` with the lowest number from 2 that no sibling has. */
export function createUniqueName(baseName: string, siblings: { name: string }[]): string {
  const usedNames = new Set(siblings.map((sibling) => sibling.name));
  let name = baseName;
  for (let number = 2; usedNames.has(name); number += 1) {
    const suffix = ` ${number}`;
    name = baseName.slice(0, MAX_LENGTHS.name - suffix.length) + suffix;
  }
  return name;
}
