import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ScreenBody } from '@/components/common/ScreenBody';
import { StateMessage } from '@/components/common/StateMessage';
import { listChecklistEntries } from '@/domain/inventory/checklistEntries';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsChecklistComplete } from '@/redux/selectors/checklist';
import type { Room } from '@/types/room';

import { ChecklistList } from './ChecklistList';
import { CompletedState } from './CompletedState';
import { FilterBar } from './FilterBar';
import { HideLoadedBar } from './HideLoadedBar';
import { MoveDetailsRow } from './MoveDetailsRow';
import type { ChecklistFilter } from './useChecklistFilter';

interface ChecklistBodyProps {
  jobId: string;
  rooms: Room[];
  filter: ChecklistFilter;
  onShowDetails(): void;
}

export function ChecklistBody({
  jobId,
  rooms,
  filter,
  onShowDetails,
}: ChecklistBodyProps): ReactNode {
  const { query, hiddenRowIds } = filter;
  const entries = useMemo(
    () => listChecklistEntries(rooms, query ?? '', hiddenRowIds),
    [rooms, query, hiddenRowIds],
  );
  const isComplete = useAppSelector((state) => selectIsChecklistComplete(state, jobId));
  const [isReviewing, setIsReviewing] = useState(false);
  if (isReviewing && !isComplete) setIsReviewing(false);

  // Closes the search field and its keyboard, which would cover the completed state.
  const clearFilter = useEffectEvent(filter.clearFilter);
  useEffect(() => {
    if (isComplete) clearFilter();
  }, [isComplete]);

  function reviewList(): void {
    filter.clearFilter();
    setIsReviewing(true);
  }

  if (isComplete && (!isReviewing || hiddenRowIds)) {
    return <CompletedState jobId={jobId} onReview={reviewList} />;
  }

  return (
    <>
      <FilterBar jobId={jobId} filter={filter} />
      {entries.length > 0 ? (
        <ChecklistList
          // A new search or filter starts at the top of its results.
          key={`${hiddenRowIds !== null}:${query ?? ''}`}
          jobId={jobId}
          entries={entries}
          header={query ? null : <MoveDetailsRow jobId={jobId} onPress={onShowDetails} />}
        />
      ) : (
        <ScreenBody>
          <StateMessage
            icon="magnify"
            title="No match"
            message={`Nothing ${hiddenRowIds ? 'still to load' : 'on the list'} matches “${query}”.`}
          >
            <Button variant="secondary" label="Show everything" onPress={filter.clearFilter} />
          </StateMessage>
        </ScreenBody>
      )}
      {hiddenRowIds && query === null && (
        <HideLoadedBar
          jobId={jobId}
          hiddenRowCount={hiddenRowIds.size}
          onPress={filter.hideLoadedRows}
        />
      )}
    </>
  );
}
