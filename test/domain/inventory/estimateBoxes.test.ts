import { countBoxes } from '@/domain/inventory/boxes';
import { estimateBoxes } from '@/domain/inventory/estimateBoxes';
import { RANGES } from '@/types/limits';

describe('estimateBoxes', () => {
  it('splits the typical count over the three sizes', () => {
    expect(estimateBoxes('livingRoom', null)).toEqual({
      boxesSmall: 3,
      boxesMedium: 6,
      boxesLarge: 3,
    });
  });

  it('doubles the count for four times the floor area', () => {
    expect(countBoxes(estimateBoxes('livingRoom', 88))).toBe(24);
  });

  it('halves the count at most', () => {
    expect(countBoxes(estimateBoxes('livingRoom', RANGES.floorAreaM2.min))).toBe(6);
  });

  it('quadruples the count at most', () => {
    expect(countBoxes(estimateBoxes('livingRoom', RANGES.floorAreaM2.max))).toBe(48);
  });
});
