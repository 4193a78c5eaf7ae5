/** Returns `count` with its noun, such as "1 box" or "12 boxes". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
