import { canFitIcon, createPlanGeometry } from '@/domain/scan/planGeometry';
import type { FloorPlan } from '@/types/floorPlan';

const NARROW_PLAN: FloorPlan = {
  widthCm: 200,
  depthCm: 600,
  outline: [],
  walls: [
    [
      [0, 0],
      [0, 600],
    ],
  ],
  doors: [],
  windows: [],
  pieces: [
    {
      itemId: 'bench',
      corners: [
        [60, 200],
        [140, 200],
        [140, 400],
        [60, 400],
      ],
    },
  ],
};

function getWallCoordinates(aspectRatio: number) {
  const { wallPath } = createPlanGeometry(NARROW_PLAN, aspectRatio);
  const [startX = 0, startY = 0, endX = 0, endY = 0] =
    wallPath.match(/-?[\d.]+/g)?.map(Number) ?? [];
  return { startX, startY, endX, endY };
}

it('rotates a plan by 90° when that fills the aspect ratio better', () => {
  const { startX, endX } = getWallCoordinates(2);

  expect(Math.abs(endX - startX)).toBeCloseTo(600);
});

it('does not rotate a plan when it already fits the aspect ratio', () => {
  const { startY, endY } = getWallCoordinates(0.5);

  expect(endY - startY).toBeCloseTo(600);
});

it.each([0.5, 1, 2])(
  'keeps the wall stroke inside a view box of aspect ratio %d',
  (aspectRatio) => {
    const { width, height, wallWidth } = createPlanGeometry(NARROW_PLAN, aspectRatio);
    const { startX, startY, endX, endY } = getWallCoordinates(aspectRatio);
    const margins = [
      startX,
      startY,
      endX,
      endY,
      width - startX,
      width - endX,
      height - startY,
      height - endY,
    ];

    expect(Math.min(...margins)).toBeGreaterThan(wallWidth / 2);
  },
);

it('gives the centre and short side of a piece', () => {
  const { width, height, pieces } = createPlanGeometry(NARROW_PLAN, 2);

  expect(pieces).toMatchObject([{ centre: [width / 2, height / 2], shortSide: 80 }]);
});

it('returns finite values for a plan without extent', () => {
  const geometry = createPlanGeometry(
    {
      ...NARROW_PLAN,
      widthCm: 0,
      depthCm: 0,
      pieces: [
        {
          itemId: 'point',
          corners: [
            [0, 0],
            [0, 0],
            [0, 0],
            [0, 0],
          ],
        },
      ],
    },
    1,
  );

  expect(JSON.stringify(geometry)).not.toMatch(/NaN|Infinity|null/);
});

describe('canFitIcon', () => {
  const bench = createPlanGeometry(NARROW_PLAN, 1).pieces[0]!;

  it.each([
    [80, true],
    [81, false],
  ])('for an icon of %i cm on a side of 80 cm returns %s', (iconSize, expected) => {
    expect(canFitIcon([bench], bench, iconSize)).toBe(expected);
  });

  it('returns false for a piece under another', () => {
    expect(canFitIcon([bench, { ...bench }], bench, 20)).toBe(false);
  });
});
