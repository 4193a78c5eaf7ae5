import type { RootState } from '@/redux/types';
import type { Job, Tick } from '@/types/job';

import { selectJob, selectJobSummary } from './jobs';

const NO_TICKS: Tick[] = [];

export function selectTicks(state: RootState, jobId: string): Job['ticks'] {
  return selectJob(state, jobId)?.ticks ?? {};
}

/** Keeps its reference while other rows are ticked. */
export function selectRowTicks(state: RootState, jobId: string, rowId: string): Tick[] {
  return selectTicks(state, jobId)[rowId] ?? NO_TICKS;
}

export function selectPieceCount(state: RootState, jobId: string): number {
  return selectJobSummary(state, jobId)?.pieceCount ?? 0;
}

export function selectLoadedCount(state: RootState, jobId: string): number {
  return selectJobSummary(state, jobId)?.loadedCount ?? 0;
}

export function selectIsChecklistComplete(state: RootState, jobId: string): boolean {
  const pieceCount = selectPieceCount(state, jobId);
  return pieceCount > 0 && selectLoadedCount(state, jobId) === pieceCount;
}
