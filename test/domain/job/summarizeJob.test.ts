import { getBoxRowId } from '@/domain/inventory/checklistRows';
import { summarizeJob } from '@/domain/job/summarizeJob';
import { buildItem, buildJob, buildRoom } from '@/test/builders';

const includedItem = buildItem({ qty: 2 });
const excludedItem = buildItem({ included: false });
const firstRoom = buildRoom({ items: [includedItem, excludedItem], boxesSmall: 3 });
const rooms = [firstRoom, buildRoom({ items: [buildItem()], boxesSmall: 1, boxesLarge: 2 })];

it('totals the included items and the boxes of all rooms', () => {
  expect(summarizeJob(buildJob({ rooms }))).toMatchObject({
    itemsVolumeM3: 3,
    boxesSmall: 4,
    boxesMedium: 0,
    boxesLarge: 2,
    pieceCount: 9,
  });
});

it('counts the ticks of items and boxes', () => {
  const job = buildJob({
    rooms,
    ticks: { [includedItem.id]: [[1, 0]], [getBoxRowId(firstRoom.id, 'small')]: [[2, 0]] },
  });

  expect(summarizeJob(job).loadedCount).toBe(2);
});

it('counts no tick of a unit that does not exist', () => {
  const job = buildJob({
    rooms,
    ticks: { [includedItem.id]: [[2, 0]], [excludedItem.id]: [[0, 0]], deleted: [[0, 0]] },
  });

  expect(summarizeJob(job).loadedCount).toBe(0);
});
