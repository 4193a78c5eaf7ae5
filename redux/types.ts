import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/types/services';

import type { WriteQueue } from './persistence/createWriteQueue';
import type { rootReducer } from './rootReducer';

export interface ThunkContext extends Services {
  writeQueue: WriteQueue;
  /** The key of this launch in a job's `versionVector`. */
  launchId: string;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
