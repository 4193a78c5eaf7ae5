import type { Tick } from '@/types/job';

function createTick(unitIndex: number, now: Date): Tick {
  return [unitIndex, Math.floor(now.getTime() / 1000)];
}

export function hasTick(ticks: readonly Tick[], unitIndex: number): boolean {
  return ticks.some(([tickedIndex]) => tickedIndex === unitIndex);
}

export function toggleTick(ticks: readonly Tick[], unitIndex: number, now: Date): Tick[] {
  return hasTick(ticks, unitIndex)
    ? ticks.filter(([tickedIndex]) => tickedIndex !== unitIndex)
    : [...ticks, createTick(unitIndex, now)];
}

/** Returns `tickCount` ticks, by removing the newest ones or ticking the lowest free indexes. */
export function resizeTicks(ticks: readonly Tick[], tickCount: number, now: Date): Tick[] {
  const tickedIndexes = new Set(ticks.map(([unitIndex]) => unitIndex));
  const resizedTicks = ticks.slice(0, tickCount);
  for (let unitIndex = 0; resizedTicks.length < tickCount; unitIndex += 1) {
    if (!tickedIndexes.has(unitIndex)) resizedTicks.push(createTick(unitIndex, now));
  }
  return resizedTicks;
}
