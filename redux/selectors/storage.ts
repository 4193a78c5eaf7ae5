import type { SaveStatus } from '@/redux/persistence/createWriteQueue';
import type { StartupStatus, UnreadableTables } from '@/redux/slices/storage';
import type { RootState } from '@/redux/types';

export function selectStartupStatus({ storage }: RootState): StartupStatus {
  return storage.startupStatus === 'idle' ? 'loading' : storage.startupStatus;
}

export function selectSaveStatus(state: RootState): SaveStatus {
  return state.storage.saveStatus;
}

/** Changes to these tables stay in memory until `replaceUnreadableTables` is dispatched. */
export function selectUnreadableTables(state: RootState): UnreadableTables {
  return state.storage.unreadableTables;
}

/** Ignores the entitlement, which the store can report again. */
export function selectAreTablesReadable(state: RootState): boolean {
  return Object.keys(selectUnreadableTables(state)).every((name) => name === 'entitlement');
}
