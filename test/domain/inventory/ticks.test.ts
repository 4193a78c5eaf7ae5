import { resizeTicks, toggleTick } from '@/domain/inventory/ticks';
import type { Tick } from '@/types/job';

const NOW = new Date(100_900);
// prettier-ignore
const TICKS: Tick[] = [[2, 10], [0, 20]];

it('adds a tick with the time in whole epoch seconds', () => {
  expect(toggleTick(TICKS, 1, NOW)).toEqual([...TICKS, [1, 100]]);
});

it('removes the tick of a ticked unit', () => {
  expect(toggleTick(TICKS, 2, NOW)).toEqual([[0, 20]]);
});

it('grows by ticking the lowest unticked indexes', () => {
  expect(resizeTicks(TICKS, 4, NOW)).toEqual([...TICKS, [1, 100], [3, 100]]);
});

it('shrinks by removing the newest ticks', () => {
  expect(resizeTicks(TICKS, 1, NOW)).toEqual([[2, 10]]);
});
