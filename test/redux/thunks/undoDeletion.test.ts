import { selectJob } from '@/redux/selectors/jobs';
import { selectToast } from '@/redux/slices/toast';
import { deleteItem } from '@/redux/thunks/items';
import { deleteRoom } from '@/redux/thunks/rooms';
import { undoDeletion } from '@/redux/thunks/undoDeletion';
import { buildItem } from '@/test/builders';
import { launchRoom } from '@/test/support/launchRoom';
import type { Job } from '@/types/job';

const ITEMS = ['Sofa', 'Desk', 'Cot'].map((name) => buildItem({ name }));
const DESK_ID = ITEMS[1]!.id;
const TICKS: Job['ticks'] = { [DESK_ID]: [[0, 1]], 'room-a-small': [[0, 2]] };

async function launchTickedRoom() {
  const context = await launchRoom({ id: 'room-a', items: ITEMS, boxesSmall: 1 }, { ticks: TICKS });
  const { store, reference } = context;
  return {
    ...context,
    deskReference: { ...reference, itemId: DESK_ID },
    getJob: () => selectJob(store.getState(), reference.jobId)!,
    getDeletion: () => selectToast(store.getState())!.deletion!,
  };
}

describe('undoDeletion', () => {
  it('restores an item at its index, with its ticks', async () => {
    const { store, deskReference, getJob, getRoom, getDeletion } = await launchTickedRoom();
    store.dispatch(deleteItem(deskReference));
    expect(getJob().ticks[DESK_ID]).toBeUndefined();

    store.dispatch(undoDeletion(getDeletion()));

    expect(getRoom().items).toEqual(ITEMS);
    expect(getJob().ticks).toEqual(TICKS);
  });

  it('restores a room with the ticks of its items and boxes', async () => {
    const { store, reference, getJob, getDeletion } = await launchTickedRoom();
    const { rooms } = getJob();
    store.dispatch(deleteRoom(reference));
    expect(getJob().rooms).toEqual([]);

    store.dispatch(undoDeletion(getDeletion()));

    expect(getJob()).toMatchObject({ rooms, ticks: TICKS });
  });

  it('restores once on a double tap', async () => {
    const { store, deskReference, getRoom, getDeletion } = await launchTickedRoom();
    store.dispatch(deleteItem(deskReference));
    const deletion = getDeletion();

    store.dispatch(undoDeletion(deletion));
    store.dispatch(undoDeletion(deletion));

    expect(getRoom().items).toEqual(ITEMS);
  });

  it('reports an item whose room has been deleted since', async () => {
    const { store, reference, deskReference, getDeletion } = await launchTickedRoom();
    store.dispatch(deleteItem(deskReference));
    const deletion = getDeletion();
    store.dispatch(deleteRoom(reference));

    store.dispatch(undoDeletion(deletion));

    expect(selectToast(store.getState())).toMatchObject({ tone: 'error' });
  });
});
