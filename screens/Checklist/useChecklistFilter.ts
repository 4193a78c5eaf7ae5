import { useState } from 'react';

import { listLoadedRowIds } from '@/domain/inventory/checklistEntries';
import { useAppStore } from '@/hooks/useStore';
import { selectJob } from '@/redux/selectors/jobs';

export interface ChecklistFilter {
  /** Null while the search field is closed. */
  query: string | null;
  /** Null for "All". */
  hiddenRowIds: ReadonlySet<string> | null;
  setQuery(query: string | null): void;
  /**
   * Hides the rows loaded so far. A row loaded later stays, so the next tap hits the intended row.
   */
  hideLoadedRows(): void;
  showLoadedRows(): void;
  clearFilter(): void;
}

export function useChecklistFilter(jobId: string): ChecklistFilter {
  const store = useAppStore();
  const [query, setQuery] = useState<string | null>(null);
  const [hiddenRowIds, setHiddenRowIds] = useState<ReadonlySet<string> | null>(null);

  return {
    query,
    hiddenRowIds,
    setQuery,
    hideLoadedRows() {
      const job = selectJob(store.getState(), jobId);
      setHiddenRowIds(new Set(job && listLoadedRowIds(job)));
    },
    showLoadedRows: () => setHiddenRowIds(null),
    clearFilter() {
      setQuery(null);
      setHiddenRowIds(null);
    },
  };
}
