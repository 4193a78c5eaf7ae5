import type { ChecklistRow } from '@/domain/inventory/checklistRows';
import { resizeTicks, toggleTick } from '@/domain/inventory/ticks';
import { selectIsChecklistComplete, selectRowTicks } from '@/redux/selectors/checklist';
import type { AppThunk } from '@/redux/types';
import type { Tick } from '@/types/job';

import { editJob } from './editJob';

function updateRowTicks(
  jobId: string,
  rowId: string,
  getNewTicks: (ticks: Tick[], now: Date) => Tick[],
): AppThunk {
  return (dispatch, getState, { clock, haptics }) => {
    const ticks = getNewTicks(selectRowTicks(getState(), jobId, rowId), clock.getNow());
    dispatch(editJob(jobId, (job) => (job.ticks[rowId] = ticks)));

    if (selectIsChecklistComplete(getState(), jobId)) haptics.signalSuccess();
    else haptics.signalSelection();
  };
}

export function toggleUnit(jobId: string, row: ChecklistRow, unitIndex: number): AppThunk {
  return updateRowTicks(jobId, row.id, (ticks, now) => toggleTick(ticks, unitIndex, now));
}

/** Ticks every unit of `row`, or clears a row that is already complete. */
export function toggleRow(jobId: string, { id, unitCount }: ChecklistRow): AppThunk {
  return updateRowTicks(jobId, id, (ticks, now) =>
    resizeTicks(ticks, ticks.length < unitCount ? unitCount : 0, now),
  );
}

/** Adds `step` to the loaded count of `row`, clamped between 0 and its `unitCount`. */
export function stepLoadedCount(jobId: string, row: ChecklistRow, step: number): AppThunk {
  return updateRowTicks(jobId, row.id, (ticks, now) =>
    resizeTicks(ticks, Math.max(0, Math.min(ticks.length + step, row.unitCount)), now),
  );
}

export function resetTicks(jobId: string): AppThunk<boolean> {
  return editJob(jobId, (job) => (job.ticks = {}));
}
