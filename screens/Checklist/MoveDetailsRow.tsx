import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { useAppSelector } from '@/hooks/useStore';
import { selectJob } from '@/redux/selectors/jobs';

interface MoveDetailsRowProps {
  jobId: string;
  onPress(): void;
}

export function MoveDetailsRow({ jobId, onPress }: MoveDetailsRowProps): ReactNode {
  const crewNotes = useAppSelector((state) => selectJob(state, jobId)?.crewNotes.trim());

  return (
    <RowGroup>
      <ListRow
        icon="map-marker-outline"
        title="Addresses and notes"
        subtitle={crewNotes}
        onPress={onPress}
      />
    </RowGroup>
  );
}
