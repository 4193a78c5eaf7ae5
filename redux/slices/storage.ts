import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SaveStatus } from '@/redux/persistence/createWriteQueue';
import type { TableName, UnreadableReason } from '@/types/repository';

export type StartupStatus = 'loading' | 'ready' | 'failed';
export type UnreadableTables = Partial<Record<TableName, UnreadableReason>>;

interface StorageState {
  startupStatus: StartupStatus | 'idle';
  saveStatus: SaveStatus;
  /** Tables whose stored document must not be overwritten. The state holds their defaults. */
  unreadableTables: UnreadableTables;
}

const initialState: StorageState = {
  startupStatus: 'idle',
  saveStatus: 'saved',
  unreadableTables: {},
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    setStartupStatus(state, { payload }: PayloadAction<StartupStatus>) {
      state.startupStatus = payload;
    },
    setSaveStatus(state, { payload }: PayloadAction<SaveStatus>) {
      state.saveStatus = payload;
    },
    setUnreadableTables(state, { payload }: PayloadAction<UnreadableTables>) {
      state.unreadableTables = payload;
    },
  },
});

export const { setStartupStatus, setSaveStatus, setUnreadableTables } = storageSlice.actions;
