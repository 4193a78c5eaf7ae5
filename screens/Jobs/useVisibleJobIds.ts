import { useMemo } from 'react';

import { getSearchText } from '@/domain/job/describeJob';
import { useAppSelector } from '@/hooks/useStore';
import { selectJobListEntries } from '@/redux/selectors/jobs';
import type { JobStatus } from '@/types/job';
import { filterByWords } from '@/utils/filterByWords';

/** Returns the ids of the jobs that match `query` and `status`, newest first. */
export function useVisibleJobIds(query: string, status: JobStatus | null): string[] {
  const entries = useAppSelector(selectJobListEntries);

  return useMemo(() => {
    if (query.trim() === '' && status === null) return entries.map(({ id }) => id);

    const summaries = entries
      .flatMap((entry) => (entry.status === 'ready' ? entry.summary : []))
      .filter((summary) => status === null || summary.status === status);
    return filterByWords(summaries, query, getSearchText).map(({ id }) => id);
  }, [entries, query, status]);
}
