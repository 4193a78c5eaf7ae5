import { memo, type ReactNode } from 'react';

import { CardSegment } from '@/components/common/CardSegment';
import { ListRow } from '@/components/common/ListRow';
import { useFormatter } from '@/components/format/useFormatter';
import { getJobTitle } from '@/domain/job/describeJob';
import { formatQuoteTitle } from '@/domain/quote/quoteNumber';
import type { IconName } from '@/types/icon';
import type { ConflictResolution, JobOutcome, PlannedJob } from '@/types/restore';
import { formatCount } from '@/utils/formatCount';

import { ChoiceRow, SOURCE_OPTIONS } from './ChoiceRow';

const ICONS: Record<JobOutcome, IconName> = {
  add: 'plus',
  replace: 'swap-horizontal',
  extend: 'file-document-plus-outline',
  conflict: 'call-split',
  copy: 'content-copy',
  leave: 'check',
};

const CONFLICT_OPTIONS = [{ value: 'both', label: 'Keep both' } as const, ...SOURCE_OPTIONS];

interface PlannedJobRowProps {
  plannedJob: PlannedJob;
  isFirst: boolean;
  isLast: boolean;
  resolution: ConflictResolution;
  onResolve(jobId: string, resolution: ConflictResolution): void;
}

export const PlannedJobRow = memo(function PlannedJobRow({
  plannedJob: { bundle, outcome, phoneUpdatedAt },
  isFirst,
  isLast,
  resolution,
  onResolve,
}: PlannedJobRowProps): ReactNode {
  const { formatTimestamp } = useFormatter();
  const { id, rooms, quotes, updatedAt } = bundle.job;
  const rowProps = { icon: ICONS[outcome], title: getJobTitle(bundle.job) };
  const latestQuote = quotes.at(-1);
  const subtitle =
    phoneUpdatedAt && (outcome === 'conflict' || outcome === 'replace')
      ? `Mine: ${formatTimestamp(phoneUpdatedAt, 'mediumWithTime')}\nFile: ${formatTimestamp(updatedAt, 'mediumWithTime')}`
      : `${formatCount(rooms.length, 'room')} · ${latestQuote ? formatQuoteTitle(latestQuote) : 'Not quoted'}`;

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {outcome === 'conflict' ? (
        <ChoiceRow
          {...rowProps}
          subtitle={subtitle}
          options={CONFLICT_OPTIONS}
          value={resolution}
          onChange={(value) => onResolve(id, value)}
        />
      ) : (
        <ListRow {...rowProps} subtitle={subtitle} />
      )}
    </CardSegment>
  );
});
