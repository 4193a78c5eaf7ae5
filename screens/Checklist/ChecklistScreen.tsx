import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StateMessage } from '@/components/common/StateMessage';
import { SearchField } from '@/components/fields/SearchField';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWakeLock } from '@/hooks/useWakeLock';
import { selectPieceCount } from '@/redux/selectors/checklist';
import { selectJob } from '@/redux/selectors/jobs';
import { resetTicks } from '@/redux/thunks/ticks';
import type { ScreenProps } from '@/types/navigation';

import { ChecklistBody } from './ChecklistBody';
import { ChecklistMenu } from './ChecklistMenu';
import { ChecklistProgress } from './ChecklistProgress';
import { MoveDetailsSheet } from './MoveDetailsSheet';
import { useChecklistFilter } from './useChecklistFilter';

/** Selects nothing that a tick changes, so that a tick does not render the list. */
export function ChecklistScreen({ navigation, route }: ScreenProps<'Checklist'>): ReactNode {
  const { jobId } = route.params;
  const dispatch = useAppDispatch();
  const rooms = useAppSelector((state) => selectJob(state, jobId)?.rooms);
  const customerName = useAppSelector((state) => selectJob(state, jobId)?.customerName);
  const hasPieces = useAppSelector((state) => selectPieceCount(state, jobId) > 0);
  const filter = useChecklistFilter(jobId);
  const [isShowingDetails, setIsShowingDetails] = useState(false);
  useWakeLock();

  if (!rooms) return null;

  return (
    <Screen>
      <ScreenHeader
        title="Loading checklist"
        subtitle={customerName}
        onBack={navigation.goBack}
        actions={
          <ChecklistMenu
            jobId={jobId}
            onShowDetails={() => setIsShowingDetails(true)}
            onShowCrewSheet={() =>
              navigation.navigate('DocumentPreview', { jobId, document: 'crewSheet' })
            }
            onReset={() => {
              dispatch(resetTicks(jobId));
              filter.clearFilter();
            }}
          />
        }
      >
        {filter.query === null ? (
          hasPieces && <ChecklistProgress jobId={jobId} />
        ) : (
          <SearchField
            autoFocus
            label="Search the checklist"
            query={filter.query}
            onChange={filter.setQuery}
          />
        )}
      </ScreenHeader>
      {hasPieces ? (
        <ChecklistBody
          jobId={jobId}
          rooms={rooms}
          filter={filter}
          onShowDetails={() => setIsShowingDetails(true)}
        />
      ) : (
        <ScreenBody>
          <StateMessage
            illustration={<RoomIllustration width={200} />}
            title="Nothing to load yet"
            message="Add rooms, items or boxes to this job and they appear here."
          >
            <Button label="Back to the job" onPress={navigation.goBack} />
          </StateMessage>
        </ScreenBody>
      )}
      {isShowingDetails && (
        <MoveDetailsSheet jobId={jobId} onClose={() => setIsShowingDetails(false)} />
      )}
    </Screen>
  );
}
