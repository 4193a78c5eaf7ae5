import fc from 'fast-check';

import { buildElement, buildFloor, buildWalls } from '@/dev/scanner/roomPlanJson';
import { convertCapturedRoom } from '@/domain/scan/convertCapturedRoom';
import { MalformedScanError } from '@/domain/scan/parseCapturedRoom';
import { rotatePoint, type Vector } from '@/domain/scan/vectors';
import { buildRoom } from '@/test/builders';
import {
  buildCapturedRoom,
  buildWallCabinet,
  convertObjects,
  ROOM_CORNERS,
} from '@/test/builders/scans';
import { roomSchema } from '@/types/room';

const L_SHAPED_CORNERS: Vector[] = [
  [0, 0],
  [6, 0],
  [6, 2],
  [3, 2],
  [3, 4],
  [0, 4],
];

function buildChair(x: number, widthM: number) {
  return buildElement('chair', { size: [widthM, 0.9, 0.5], centre: [x, 1] });
}

describe('measurements', () => {
  it('takes the floor area from the floor polygon', () => {
    const room = buildCapturedRoom({ floors: [buildFloor(L_SHAPED_CORNERS)] });

    expect(convertCapturedRoom(room).floorAreaM2).toBe(18);
  });

  it('takes the floor area from the hull of unordered walls when floors are missing', () => {
    const [first, second, third, fourth] = buildWalls(ROOM_CORNERS, 2.5);

    expect(convertCapturedRoom({ walls: [first, third, second, fourth] }).floorAreaM2).toBe(24);
  });

  it('takes the median wall height as the ceiling height', () => {
    const strayWall = buildElement('wall', { size: [0.4, 4, 0] });
    const room = buildCapturedRoom({ walls: [...buildWalls(ROOM_CORNERS, 2.4), strayWall] });

    expect(convertCapturedRoom(room).ceilingHeightM).toBe(2.4);
  });

  it('reports no measurements and no plan for a scan with no elements', () => {
    expect(convertCapturedRoom({ walls: [] })).toEqual({
      floorAreaM2: null,
      ceilingHeightM: null,
      items: [],
      floorPlan: null,
      isPartial: true,
      wallCount: 0,
    });
  });

  it.each([
    [4, false],
    [3, true],
  ])('with %i of 4 walls, sets isPartial to %s', (wallCount, isPartial) => {
    const walls = buildWalls(ROOM_CORNERS, 2.5).slice(0, wallCount);

    expect(convertCapturedRoom(buildCapturedRoom({ walls })).isPartial).toBe(isPartial);
  });

  it('marks a scan as partial when its walls cover half of the perimeter', () => {
    const walls = buildWalls(
      [
        [0, 0],
        [3, 0],
        [3, 2],
        [0, 2],
      ],
      2.5,
    );

    expect(convertCapturedRoom(buildCapturedRoom({ walls })).isPartial).toBe(true);
  });

  it('measures elevations from the walls when floors are missing', () => {
    const room = buildCapturedRoom({ floors: undefined, objects: [buildWallCabinet([1, 1])] });

    expect(convertCapturedRoom(room).items[0]?.scanNote).toBe('wallMounted');
  });
});

describe('items', () => {
  it('uses the longer horizontal side as the length', () => {
    expect(convertObjects(buildElement('bed', { size: [1.4, 0.6, 2] }))).toMatchObject([
      { lengthCm: 200, widthCm: 140, heightCm: 60, qty: 1, detected: true },
    ]);
  });

  it('clamps sizes to the range of 1 to 1000 cm', () => {
    expect(convertObjects(buildElement('table', { size: [12, 0.001, 1] }))).toMatchObject([
      { lengthCm: 1000, heightCm: 1 },
    ]);
  });

  it('merges near-identical pieces into one row of their mean size', () => {
    expect(convertObjects(buildChair(1, 0.44), buildChair(2, 0.48))).toMatchObject([
      { qty: 2, widthCm: 46 },
    ]);
  });

  it('keeps pieces of different sizes in separate rows', () => {
    expect(convertObjects(buildChair(1, 0.44), buildChair(2, 0.7))).toHaveLength(2);
  });

  it('keeps a low-confidence piece switched on and marks it for a check', () => {
    const sofa = buildElement('sofa', { size: [2, 0.8, 0.9], confidence: 'low' });

    expect(convertObjects(sofa)).toMatchObject([
      { included: true, confidence: 'low', needsCheck: true },
    ]);
  });

  it('gives an unknown category the category other', () => {
    expect(convertObjects(buildElement('piano', { size: [1.5, 1.2, 0.6] }))).toMatchObject([
      { category: 'other', included: true },
    ]);
  });

  it('lists rows by descending volume, with switched-off rows last', () => {
    const items = convertObjects(
      buildElement('bathtub', { size: [1.7, 0.6, 0.8] }),
      buildChair(3, 0.5),
      buildElement('sofa', { size: [2, 0.8, 0.9], centre: [3, 3] }),
    );

    expect(items.map((item) => item.name)).toEqual(['3-seat sofa', 'Chair', 'Bath']);
  });
});

describe('floor plan', () => {
  it('aligns a rotated room with the axes', () => {
    const corners = ROOM_CORNERS.map((corner) => rotatePoint(corner, 0.6));
    const room = { floors: [buildFloor(corners)], walls: buildWalls(corners, 2.5) };

    expect(convertCapturedRoom(room).floorPlan).toMatchObject({ widthCm: 600, depthCm: 400 });
  });

  it('draws one piece for each unit of a row', () => {
    const room = buildCapturedRoom({ objects: [buildChair(1, 0.5), buildChair(2, 0.5)] });
    const { items, floorPlan } = convertCapturedRoom(room);

    expect(floorPlan?.pieces.map((piece) => piece.itemId)).toEqual([items[0]?.id, items[0]?.id]);
  });

  it('draws a chair before the table that it stands under', () => {
    const table = buildElement('table', { size: [1.6, 0.75, 0.9], centre: [1, 1] });
    const { items, floorPlan } = convertCapturedRoom(
      buildCapturedRoom({ objects: [table, buildChair(1, 0.5)] }),
    );

    expect(floorPlan?.pieces[0]?.itemId).toBe(items.find((item) => item.name === 'Chair')?.id);
  });

  it('draws an opening as a door', () => {
    const openings = [buildElement('opening', { size: [1, 2, 0], centre: [2, 0] })];

    expect(convertCapturedRoom(buildCapturedRoom({ openings })).floorPlan?.doors).toEqual([
      [
        [150, 0],
        [250, 0],
      ],
    ]);
  });
});

describe('input validation', () => {
  it.each([[null], ['text'], [[]], [{}], [{ walls: 3 }], [{ objects: [{}] }]])(
    'rejects %j',
    (input) => {
      expect(() => convertCapturedRoom(input)).toThrow(MalformedScanError);
    },
  );

  it('names the invalid path', () => {
    const objects = [buildElement('bed', { size: [1, Number.NaN, 2] })];

    expect(() => convertCapturedRoom({ objects })).toThrow('capturedRoom.objects.0.dimensions.1');
  });

  it('ignores unknown keys', () => {
    expect(convertCapturedRoom(buildCapturedRoom({ coreModel: 'opaque' }))).toEqual(
      convertCapturedRoom(buildCapturedRoom()),
    );
  });

  it('returns a valid room with one unit for each object, for any geometry', () => {
    const metres = fc.double({ min: -1, max: 15, noNaN: true });
    const elements = fc.array(
      fc
        .tuple(
          fc.constantFrom('storage', 'table', 'chair', 'sink', 'stove', 'bed', 'constructor', ''),
          fc.record({
            size: fc.tuple(metres, metres, metres),
            centre: fc.tuple(metres, metres),
            elevationM: metres,
            angleDegrees: fc.integer({ min: 0, max: 359 }),
          }),
        )
        .map(([category, options]) => buildElement(category, options)),
    );

    fc.assert(
      fc.property(elements, elements, (walls, objects) => {
        const { items, floorPlan, floorAreaM2, ceilingHeightM } = convertCapturedRoom({
          walls,
          objects,
        });

        roomSchema.parse(buildRoom({ items, floorPlan, floorAreaM2, ceilingHeightM }));
        expect(items.reduce((sum, item) => sum + item.qty, 0)).toBe(objects.length);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
