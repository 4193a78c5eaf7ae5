/** Digits of the largest epoch milliseconds value that a `Date` holds. */
const TIME_DIGIT_COUNT = 16;

/** Returns an id that sorts after the id of every job created before `now`. */
export function createJobId(now: Date, randomId: string): string {
  return `${String(now.getTime()).padStart(TIME_DIGIT_COUNT, '0')}-${randomId}`;
}

/** Returns `jobIds` newest first. */
export function sortJobIds(jobIds: readonly string[]): string[] {
  return [...jobIds].sort().reverse();
}
