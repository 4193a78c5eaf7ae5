import { selectJob, selectRoom } from '@/redux/selectors/jobs';
import { selectToast } from '@/redux/slices/toast';
import {
  addBoxEstimate,
  addRoom,
  duplicateRoom,
  removeBox,
  setRoomType,
  updateRoom,
} from '@/redux/thunks/rooms';
import { buildItem, buildJob, buildRoom } from '@/test/builders';
import { buildScannedRoom } from '@/test/builders/rooms';
import { launchRoom } from '@/test/support/launchRoom';
import { launchStore } from '@/test/support/launchStore';

describe('addRoom', () => {
  it('numbers a second room of the same type', async () => {
    const { store, reference } = await launchRoom({ name: 'Bedroom', type: 'bedroom' });

    const roomId = store.dispatch(addRoom(reference.jobId, 'bedroom'))!;

    expect(selectRoom(store.getState(), { ...reference, roomId })?.name).toBe('Bedroom 2');
  });

  it('refuses the 101st room with a message that names the limit', async () => {
    const job = buildJob({ rooms: Array.from({ length: 100 }, () => buildRoom()) });
    const { store } = await launchStore({ jobs: [job] });

    expect(store.dispatch(addRoom(job.id, 'hall'))).toBeNull();
    expect(selectToast(store.getState())?.message).toContain('100 rooms');
  });
});

describe('updateRoom', () => {
  it('returns false for a room that does not exist', async () => {
    const { store, reference } = await launchRoom();

    expect(store.dispatch(updateRoom({ ...reference, roomId: 'absent' }, { name: 'Den' }))).toBe(
      false,
    );
  });
});

describe('setRoomType', () => {
  it.each([
    ['Living room 2', 'Office'],
    ['Snug', 'Snug'],
  ])('names the room %j as %j', async (name, expectedName) => {
    const { store, reference, getRoom } = await launchRoom({ name });

    store.dispatch(setRoomType(reference, 'office'));

    expect(getRoom()).toMatchObject({ name: expectedName, type: 'office' });
  });
});

describe('addBoxEstimate', () => {
  it('uses the type and the floor area of the room', async () => {
    const { store, reference, getRoom } = await launchRoom({ floorAreaM2: 88 });

    store.dispatch(addBoxEstimate(reference));

    expect(getRoom()).toMatchObject({ boxesSmall: 6, boxesMedium: 12, boxesLarge: 6 });
  });
});

describe('removeBox', () => {
  it('removes a small box once the medium count is 0', async () => {
    const { store, reference, getRoom } = await launchRoom({
      boxesSmall: 2,
      boxesMedium: 1,
      boxesLarge: 2,
    });

    store.dispatch(removeBox(reference));
    store.dispatch(removeBox(reference));

    expect(getRoom()).toMatchObject({ boxesSmall: 1, boxesMedium: 0, boxesLarge: 2 });
  });
});

describe('duplicateRoom', () => {
  it('inserts the copy after the original, under an unused name', async () => {
    const rooms = [buildRoom({ name: 'Snug' }), buildRoom({ name: 'Hall' })];
    const job = buildJob({ rooms });
    const { store } = await launchStore({ jobs: [job] });

    store.dispatch(duplicateRoom({ jobId: job.id, roomId: rooms[0]!.id }));

    const names = selectJob(store.getState(), job.id)?.rooms.map(({ name }) => name);
    expect(names).toEqual(['Snug', 'Snug 2', 'Hall']);
  });

  it('gives the copied items new ids', async () => {
    const item = buildItem();
    const { store, reference } = await launchRoom({ items: [item] });

    const roomId = store.dispatch(duplicateRoom(reference))!;

    const copy = selectRoom(store.getState(), { ...reference, roomId });
    expect(copy?.items).toEqual([{ ...item, id: expect.not.stringMatching(item.id) }]);
  });

  it('links each plan piece to the copy of its item', async () => {
    const room = buildScannedRoom();
    const { store, reference } = await launchRoom(room);
    const getItemIndexes = ({ floorPlan, items }: typeof room) =>
      floorPlan?.pieces.map(({ itemId }) => items.findIndex(({ id }) => id === itemId));

    const roomId = store.dispatch(duplicateRoom(reference))!;

    const copy = selectRoom(store.getState(), { ...reference, roomId })!;
    expect(getItemIndexes(copy)).toEqual(getItemIndexes(room));
  });
});
