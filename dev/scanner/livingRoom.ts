import type { Vector } from '@/domain/scan/vectors';

import { buildElement, buildFloor, buildWalls } from './roomPlanJson';

const CORNERS: Vector[] = [
  [0, 0],
  [6.4, 0],
  [6.4, 3.2],
  [5.4, 3.2],
  [5.4, 4.2],
  [0, 4.2],
];

const CHAIR_CENTRES: Vector[] = [
  [4.55, 0.8],
  [5.25, 0.8],
  [4.55, 1.8],
  [5.25, 1.8],
];

/** A living room of 25.88 m² in RoomPlan's JSON, with a toilet to show how fixtures are treated. */
export const LIVING_ROOM = {
  version: 2,
  story: 0,
  sections: [{ label: 'livingRoom', center: [3, 0, 2], story: 0 }],
  floors: [buildFloor(CORNERS)],
  walls: buildWalls(CORNERS, 2.5),
  doors: [buildElement('door', { size: [0.85, 2, 0], centre: [3.8, 4.2] })],
  openings: [],
  windows: [
    buildElement('window', { size: [1.8, 1.3, 0], centre: [1.9, 0], elevationM: 0.9 }),
    buildElement('window', { size: [1.2, 1.3, 0], centre: [4.9, 0], elevationM: 0.9 }),
  ],
  objects: [
    buildElement('sofa', {
      size: [2.2, 0.85, 0.95],
      centre: [1.9, 0.58],
      attributes: { SofaType: 'rectangular' },
    }),
    buildElement('sofa', {
      size: [0.85, 0.9, 0.85],
      centre: [0.6, 2],
      angleDegrees: -80,
      confidence: 'low',
      attributes: { SofaType: 'singleSeat' },
    }),
    buildElement('table', {
      size: [1.1, 0.42, 0.6],
      centre: [1.95, 1.9],
      attributes: { TableType: 'coffee' },
    }),
    buildElement('storage', {
      size: [1.6, 0.5, 0.42],
      centre: [1.9, 3.92],
      attributes: { StorageType: 'cabinet' },
    }),
    buildElement('television', { size: [1.25, 0.72, 0.1], centre: [1.9, 3.98], elevationM: 0.52 }),
    buildElement('storage', {
      size: [0.8, 1.9, 0.32],
      centre: [0.22, 3.3],
      angleDegrees: 90,
      confidence: 'medium',
      attributes: { StorageType: 'shelf' },
    }),
    buildElement('table', {
      size: [1.6, 0.75, 0.9],
      centre: [4.9, 1.3],
      attributes: { TableType: 'dining' },
    }),
    ...CHAIR_CENTRES.map((centre) =>
      buildElement('chair', {
        size: [0.46, 0.88, 0.5],
        centre,
        attributes: { ChairType: 'dining' },
      }),
    ),
    buildElement('toilet', { size: [0.4, 0.78, 0.68], centre: [4.98, 3.8] }),
  ],
};
