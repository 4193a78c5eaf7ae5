import type { ReactNode } from 'react';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { listLoadedRowIds } from '@/domain/inventory/checklistEntries';
import { useAppSelector } from '@/hooks/useStore';
import { selectJob } from '@/redux/selectors/jobs';
import { formatCount } from '@/utils/formatCount';

interface HideLoadedBarProps {
  jobId: string;
  hiddenRowCount: number;
  onPress(): void;
}

/** Rendered even with no row to hide, so that it never appears where the user is about to tap. */
export function HideLoadedBar({ jobId, hiddenRowCount, onPress }: HideLoadedBarProps): ReactNode {
  const job = useAppSelector((state) => selectJob(state, jobId));
  const rowCount = job ? listLoadedRowIds(job).length - hiddenRowCount : 0;

  return (
    <BottomBar>
      <Button
        variant="secondary"
        icon="playlist-check"
        label={rowCount > 0 ? `Hide ${formatCount(rowCount, 'loaded row')}` : 'Hide loaded rows'}
        isDisabled={rowCount <= 0}
        fillsRow
        onPress={onPress}
      />
    </BottomBar>
  );
}
