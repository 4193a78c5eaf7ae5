import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { SwipeToDelete } from '@/components/common/SwipeToDelete';
import { CONTENT_COLUMN, createStyles, RADII, SPACING } from '@/components/theme';
import { getJobTitle } from '@/domain/job/describeJob';
import { priceJobSummary } from '@/domain/pricing/priceJob';
import { isQuoteExpired } from '@/domain/quote/isQuoteExpired';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { selectJobListEntry } from '@/redux/selectors/jobs';
import { selectBoxSizes, selectRateCard, selectSettings } from '@/redux/selectors/tables';
import type { JobSummary } from '@/types/job';

import { JobCard } from './JobCard';
import { UnreadableJobCard } from './UnreadableJobCard';

export interface JobToDelete {
  jobId: string;
  title: string;
}

interface JobListItemProps {
  jobId: string;
  onOpen(jobId: string): void;
  onDelete(job: JobToDelete): void;
}

export const JobListItem = memo(function JobListItem({
  jobId,
  onOpen,
  onDelete,
}: JobListItemProps): ReactNode {
  const styles = useStyles();
  const entry = useAppSelector((state) => selectJobListEntry(state, jobId));
  if (!entry) return null;

  return (
    <View style={styles.item}>
      {entry.status === 'loading' && (
        <View accessible aria-label="Loading job" style={styles.skeleton} />
      )}
      {entry.status === 'unreadable' && (
        <UnreadableJobCard
          jobId={jobId}
          reason={entry.reason}
          onDelete={() => onDelete({ jobId, title: 'Unreadable job' })}
        />
      )}
      {entry.status === 'ready' && (
        <PricedJobCard summary={entry.summary} onOpen={onOpen} onDelete={onDelete} />
      )}
    </View>
  );
});

interface PricedJobCardProps extends Omit<JobListItemProps, 'jobId'> {
  summary: JobSummary;
}

function PricedJobCard({ summary, onOpen, onDelete }: PricedJobCardProps): ReactNode {
  const { clock } = useServices();
  const { id: jobId, status, latestQuote, rateCardId } = summary;
  const rateCard = useAppSelector((state) => selectRateCard(state, rateCardId));
  const boxSizes = useAppSelector(selectBoxSizes);
  const settings = useAppSelector(selectSettings);
  const { volumeM3, price } = priceJobSummary(summary, rateCard, boxSizes, settings);
  const title = getJobTitle(summary);
  // Validity no longer matters once the customer has accepted.
  const isAwaitingAnswer = status === 'draft' || status === 'quoted';
  const requestDelete = (): void => onDelete({ jobId, title });

  return (
    <SwipeToDelete rowId={jobId} isRounded label={`Delete ${title}`} onDelete={requestDelete}>
      <JobCard
        summary={summary}
        volumeM3={volumeM3}
        currentTotal={price.total}
        isQuoteExpired={
          isAwaitingAnswer && latestQuote !== null && isQuoteExpired(latestQuote, clock.getNow())
        }
        onPress={() => onOpen(jobId)}
        onDelete={requestDelete}
      />
    </SwipeToDelete>
  );
}

const useStyles = createStyles((colors) => ({
  item: { ...CONTENT_COLUMN, paddingBottom: SPACING.md },
  skeleton: { height: 117, borderRadius: RADII.md, backgroundColor: colors.surfaceMuted },
}));
