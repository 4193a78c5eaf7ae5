import { useState } from 'react';

import type { AppThunk } from '@/redux/types';

import { useAppDispatch } from './useStore';

interface ListEntry<Entry> {
  entry: Entry;
  /** True when the entry was not in its list as the screen opened. */
  isNew: boolean;
  saveChanges(changes: Partial<Entry>): void;
}

/**
 * Edits `storedEntry`, or `newEntry` when there is none. A new entry joins its list with the first
 * `saveChanges`, so an unedited one is not added.
 */
export function useListEntry<Entry>(
  storedEntry: Entry | undefined,
  newEntry: Entry,
  saveEntry: (entry: Entry) => AppThunk,
): ListEntry<Entry> {
  const dispatch = useAppDispatch();
  const [isNew] = useState(!storedEntry);
  // A local copy keeps a deleted entry on screen during the closing transition.
  const [entry, setEntry] = useState(storedEntry ?? newEntry);

  function saveChanges(changes: Partial<Entry>): void {
    const changedEntry = { ...entry, ...changes };
    setEntry(changedEntry);
    dispatch(saveEntry(changedEntry));
  }

  return { entry, isNew, saveChanges };
}
