import { createDefaultSettings } from '@/domain/settings/createDefaultSettings';
import { selectJobIds, selectJobSummary } from '@/redux/selectors/jobs';
import { selectUnreadableTables } from '@/redux/selectors/storage';
import { selectNextQuoteNumber, selectSettings } from '@/redux/selectors/tables';
import { setUnreadableTables, type UnreadableTables } from '@/redux/slices/storage';
import { setLastQuoteNumber, setTables, updateSettings } from '@/redux/slices/tables';
import type { AppThunk, RootState } from '@/redux/types';
import { MAX_QUOTE_NUMBER } from '@/types/limits';
import { TABLE_NAMES, type Tables } from '@/types/repository';

import { attemptWrite, retrySaves } from './saves';

/** Rejects when the storage fails a read. A missing or unreadable table gets its defaults. */
export function loadTables(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository, locale, roomScanner, writeQueue }) => {
    const reads = await Promise.all(
      TABLE_NAMES.map(async (name) => ({ name, result: await repository.readTable(name) })),
    );
    const storedTables: Partial<Tables> = {};
    const unreadableTables: UnreadableTables = {};
    for (const { name, result } of reads) {
      if (result.status === 'found') Object.assign(storedTables, { [name]: result.value });
      if (result.status !== 'unreadable') continue;
      if (result.reason === 'readFailed') throw new Error(`Read of table ${name} failed`);
      unreadableTables[name] = result.reason;
    }

    dispatch(setUnreadableTables(unreadableTables));
    dispatch(setTables({ settings: createDefaultSettings(locale), ...storedTables }));
    dispatch(
      updateSettings({
        hasDepthSensor: roomScanner.isSupported(),
        nextQuoteNumber: selectNextQuoteNumber(getState()),
      }),
    );

    // On a fresh install this fixes the currency, so that a change of region does not alter it.
    const settings = selectSettings(getState());
    if (settings !== storedTables.settings && !unreadableTables.settings) {
      writeQueue.enqueue('settings', () => repository.writeTable('settings', settings));
    }
  };
}

/** The jobs are the only source of the counter when both of its tables are unreadable. */
function findHighestQuoteNumber(state: RootState): number {
  const issuedNumbers = selectJobIds(state).map(
    (jobId) => selectJobSummary(state, jobId)?.latestQuote?.number ?? 0,
  );
  const highestNumber = Math.max(selectNextQuoteNumber(state) - 1, ...issuedNumbers);
  return Math.min(highestNumber, MAX_QUOTE_NUMBER);
}

/**
 * Archives the text of each unreadable table, then overwrites it with the value in use. Dispatch
 * it only after the user has confirmed. Resolves to true when all of them are stored.
 */
export function replaceUnreadableTables(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { repository, writeQueue, createId }) => {
    const names = TABLE_NAMES.filter((name) => selectUnreadableTables(getState())[name]);
    const isArchived = await dispatch(
      attemptWrite(() =>
        Promise.all(names.map((name) => repository.archiveTable(name, createId()))),
      ),
    );
    if (!isArchived) return false;

    dispatch(setLastQuoteNumber(findHighestQuoteNumber(getState())));
    dispatch(setUnreadableTables({}));
    for (const name of names) {
      writeQueue.enqueue(name, () => repository.writeTable(name, getState().tables[name]));
    }
    return dispatch(retrySaves());
  };
}
