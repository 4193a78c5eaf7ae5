import { CATALOGUE } from '@/data/catalogue';
import { getChecklistRows } from '@/domain/inventory/checklistRows';
import { createJob } from '@/domain/job/createJob';
import { selectJobIds } from '@/redux/selectors/jobs';
import { setBoxSizes, setRateCards, updateSettings } from '@/redux/slices/tables';
import { selectToast } from '@/redux/slices/toast';
import { editJob } from '@/redux/thunks/editJob';
import { deleteItem, toggleItem, updateItem } from '@/redux/thunks/items';
import { addJob, deleteJob, discardBlankJobs, openJob } from '@/redux/thunks/jobs';
import { addPiece } from '@/redux/thunks/pieces';
import { issueQuote, signQuote } from '@/redux/thunks/quotes';
import { addBoxEstimate, addRoom, deleteRoom, duplicateRoom } from '@/redux/thunks/rooms';
import { retrySaves } from '@/redux/thunks/saves';
import { replaceUnreadableTables } from '@/redux/thunks/tables';
import { undoDeletion } from '@/redux/thunks/undoDeletion';
import type { AppThunk } from '@/redux/types';
import { buildItem, buildRateCard } from '@/test/builders';
import { SIGNATURE_DRAWING } from '@/test/builders/quotes';
import type { ItemReference, Job, RoomReference } from '@/types/job';

import type { StorageModel } from './StorageModel';

/** `choice` is a random integer that selects the target and the values of the action. */
type UserAction = (choice: number, model: StorageModel) => AppThunk<unknown>;

export function pickElement<Value>(values: readonly Value[], choice: number) {
  return values[choice % values.length];
}

function createListedJobAction(
  createThunk: (jobId: string, model: StorageModel) => AppThunk<unknown>,
): UserAction {
  return (choice, model) => (dispatch, getState) => {
    const jobId = pickElement(selectJobIds(getState()), choice);
    return jobId && dispatch(createThunk(jobId, model));
  };
}

function createJobAction(
  createThunk: (job: Job, choice: number) => AppThunk<unknown> | undefined,
): UserAction {
  return (choice) => (dispatch, getState) => {
    const job = pickElement(Object.values(getState().jobs.documents), choice);
    const thunk = job && createThunk(job, choice);
    return thunk && dispatch(thunk);
  };
}

function createRoomAction(
  createThunk: (reference: RoomReference, choice: number) => AppThunk<unknown>,
) {
  return createJobAction(({ id: jobId, rooms }, choice) => {
    const room = pickElement(rooms, choice);
    return room && createThunk({ jobId, roomId: room.id }, choice);
  });
}

function createItemAction(
  createThunk: (reference: ItemReference, choice: number) => AppThunk<unknown>,
) {
  return createJobAction(({ id: jobId, rooms }, choice) => {
    const references = rooms.flatMap((room) =>
      room.items.map((item) => ({ jobId, roomId: room.id, itemId: item.id })),
    );
    const reference = pickElement(references, choice);
    return reference && createThunk(reference, choice);
  });
}

export const USER_ACTIONS = {
  createJob:
    (choice) =>
    (dispatch, _getState, { clock, createId }) => {
      const job = createJob(clock.getNow(), createId(), 'standard');
      dispatch(addJob({ ...job, customerName: choice % 4 === 0 ? '' : `Customer ${choice}` }));
    },
  openJob: createListedJobAction(openJob),
  deleteJob: createListedJobAction((jobId, model) => {
    model.recordDeletion(jobId);
    return deleteJob(jobId);
  }),
  leaveJob: () => discardBlankJobs(),
  renameJob: createJobAction(({ id }, choice) =>
    editJob(id, (draft) => (draft.customerName = choice % 3 === 0 ? '' : `李 ${choice}`)),
  ),
  // The lengths lie on both sides of the iOS inline limit and of the notes limit.
  writeNotes: createJobAction(({ id }, choice) =>
    editJob(id, (draft) => (draft.crewNotes = 'n'.repeat((choice % 3) * 3000))),
  ),
  tickUnit: createJobAction((job, choice) => {
    const row = pickElement(job.rooms.flatMap(getChecklistRows), choice);
    return row && editJob(job.id, (draft) => (draft.ticks[row.id] = [[row.unitCount - 1, choice]]));
  }),

  addRoom: createJobAction(({ id }) => addRoom(id, 'bedroom', { items: [buildItem({ qty: 2 })] })),
  addBoxes: createRoomAction(addBoxEstimate),
  duplicateRoom: createRoomAction(duplicateRoom),
  deleteRoom: createRoomAction(deleteRoom),
  addPiece: createRoomAction((reference, choice) =>
    addPiece(reference, pickElement(CATALOGUE, choice)!),
  ),
  toggleItem: createItemAction(toggleItem),
  setQuantity: createItemAction((reference, choice) => updateItem(reference, { qty: choice % 4 })),
  deleteItem: createItemAction(deleteItem),
  undoDeletion: () => (dispatch, getState) => {
    const deletion = selectToast(getState())?.deletion;
    return deletion && dispatch(undoDeletion(deletion));
  },

  issueQuote: (choice, model) =>
    createJobAction(({ id: jobId }) => async (dispatch) => {
      const result = await dispatch(issueQuote(jobId));
      if (result.status === 'issued') model.assertQuoteStored({ jobId, quoteId: result.quoteId });
    })(choice, model),
  signQuote: createJobAction(({ id: jobId, quotes }, choice) => {
    const quote = pickElement(quotes, choice);
    return quote && signQuote({ jobId, quoteId: quote.id }, SIGNATURE_DRAWING);
  }),

  editSettings: (choice) => (dispatch) =>
    dispatch(updateSettings({ companyName: `Firm ${choice}` })),
  editRates: (choice) => (dispatch) => dispatch(setRateCards([buildRateCard({ perKm: choice })])),
  editBoxSizes: (choice) => (dispatch) =>
    dispatch(setBoxSizes({ small: 0.04, medium: 0.07, large: 1 / (1 + (choice % 9)) })),
  resetTables: () => replaceUnreadableTables(),
  retrySaves: () => retrySaves(),
} satisfies Record<string, UserAction>;

export type UserActionName = keyof typeof USER_ACTIONS;
