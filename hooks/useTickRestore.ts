import { useState } from 'react';

import { selectJob } from '@/redux/selectors/jobs';
import { editJob } from '@/redux/thunks/editJob';

import { useAppStore } from './useStore';

/**
 * Returns a function to call after each change of a row's count. Typing 35 over 30 saves 3 first,
 * which prunes ticks. The function restores those that the row had at mount, for units that exist.
 */
export function useTickRestore(jobId: string): (rowId: string) => void {
  const store = useAppStore();
  const [initialTicks] = useState(() => selectJob(store.getState(), jobId)?.ticks);

  return (rowId) => {
    const rowTicks = initialTicks?.[rowId];
    if (rowTicks) store.dispatch(editJob(jobId, (job) => (job.ticks[rowId] = rowTicks)));
  };
}
