import { selectJob, selectRoom } from '@/redux/selectors/jobs';
import { dismissToast, showErrorToast, showToast } from '@/redux/slices/toast';
import type { AppThunk } from '@/redux/types';
import type { Deletion } from '@/types/deletion';
import type { Job } from '@/types/job';

import { editJob } from './editJob';

type WithoutTicks<Value> = Value extends unknown ? Omit<Value, 'ticks'> : never;

/** Dispatches `remove`, then shows a toast whose Undo restores `deletion` and its pruned ticks. */
export function deleteWithUndo(
  remove: AppThunk<boolean>,
  deletion: WithoutTicks<Deletion>,
): AppThunk {
  return (dispatch, getState) => {
    const previousTicks = selectJob(getState(), deletion.jobId)?.ticks ?? {};
    if (!dispatch(remove)) return;

    const remainingTicks = selectJob(getState(), deletion.jobId)?.ticks ?? {};
    const ticks = Object.fromEntries(
      Object.entries(previousTicks).filter(([rowId]) => !remainingTicks[rowId]),
    );
    const { name } = deletion.kind === 'item' ? deletion.item : deletion.room;
    dispatch(
      showToast({ message: `${name} deleted`, tone: 'info', deletion: { ...deletion, ticks } }),
    );
  };
}

function insertOnce<Value extends { id: string }>(
  values: Value[],
  value: Value,
  index: number,
): void {
  if (!values.some(({ id }) => id === value.id)) values.splice(index, 0, value);
}

function restoreDeletion(job: Job, deletion: Deletion): void {
  if (deletion.kind === 'room') insertOnce(job.rooms, deletion.room, deletion.index);
  else {
    const room = job.rooms.find(({ id }) => id === deletion.roomId);
    if (room) insertOnce(room.items, deletion.item, deletion.index);
  }
  Object.assign(job.ticks, deletion.ticks);
}

/** Restores a deleted item or room at its index, with its ticks, and dismisses the toast. */
export function undoDeletion(deletion: Deletion): AppThunk {
  return (dispatch, getState) => {
    const parent =
      deletion.kind === 'room'
        ? selectJob(getState(), deletion.jobId)
        : selectRoom(getState(), deletion);
    if (!parent) {
      dispatch(showErrorToast('That can no longer be undone.'));
      return;
    }
    dispatch(dismissToast());
    dispatch(editJob(deletion.jobId, (job) => restoreDeletion(job, deletion)));
  };
}
