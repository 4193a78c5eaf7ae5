import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Touchable } from '@/components/common/Touchable';
import { useFormatter } from '@/components/format/useFormatter';
import { createStyles, RADII, SPACING } from '@/components/theme';
import { JOB_STATUSES } from '@/data/jobStatuses';
import { describeRoute, getJobTitle } from '@/domain/job/describeJob';
import type { JobSummary } from '@/types/job';

interface JobCardProps {
  summary: JobSummary;
  volumeM3: number;
  /** At the current rates. Shown only while the job has no issued quote. */
  currentTotal: number;
  isQuoteExpired: boolean;
  onPress(): void;
  onDelete(): void;
}

export function JobCard({
  summary,
  volumeM3,
  currentTotal,
  isQuoteExpired,
  onPress,
  onDelete,
}: JobCardProps): ReactNode {
  const styles = useStyles();
  const { formatDate, formatMoney, formatTotalVolume } = useFormatter();
  const { moveDate, latestQuote, loadedCount, pieceCount } = summary;
  const status = JOB_STATUSES[summary.status];
  const title = getJobTitle(summary);
  const volume = formatTotalVolume(volumeM3);
  const total = formatMoney(latestQuote?.total ?? currentTotal, latestQuote?.currency);
  const progress = loadedCount > 0 && `${loadedCount}/${pieceCount} loaded`;
  const facts = [
    title,
    moveDate && formatDate(moveDate, 'long'),
    status.label,
    isQuoteExpired && 'quote expired',
    volume,
    total,
    progress,
  ];

  return (
    <View style={styles.opaqueBackground}>
      <Touchable
        aria-label={facts.filter(Boolean).join(', ')}
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={onDelete}
        onPress={onPress}
      >
        <Card>
          <View style={styles.row}>
            <DateTile date={moveDate} />
            <View style={styles.flexible}>
              <AppText variant="heading" numberOfLines={1}>
                {title}
              </AppText>
              <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                {describeRoute(summary)}
              </AppText>
            </View>
            <Icon name="chevron-right" color="borderStrong" />
          </View>
          <View style={styles.wrappingRow}>
            <Pill label={status.label} tone={status.tone} />
            {isQuoteExpired && <Pill label="Expired" tone="danger" icon="clock-alert-outline" />}
            <View style={styles.figures}>
              <AppText color="textSecondary" isNumeric>
                {volume}
              </AppText>
              <AppText variant="heading" isNumeric>
                {total}
              </AppText>
            </View>
          </View>
          {progress && (
            <View style={styles.row}>
              <View style={styles.flexible}>
                <ProgressBar label="Loaded" fraction={loadedCount / pieceCount} />
              </View>
              <AppText variant="caption" color="textSecondary" isNumeric>
                {progress}
              </AppText>
            </View>
          )}
        </Card>
      </Touchable>
    </View>
  );
}

function DateTile({ date }: { date: string | null }): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatter();

  return (
    <View style={styles.dateTile}>
      {date ? (
        <>
          <AppText variant="heading" color="icon" isNumeric style={styles.day}>
            {formatDate(date, 'day')}
          </AppText>
          <AppText variant="captionStrong" color="icon">
            {formatDate(date, 'month').toUpperCase()}
          </AppText>
        </>
      ) : (
        <Icon name="calendar-blank-outline" />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // Hides the swipe action while the pressed card is translucent.
  opaqueBackground: { borderRadius: RADII.md, backgroundColor: colors.background },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  flexible: { flex: 1 },
  figures: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  dateTile: {
    minWidth: 50,
    minHeight: 50,
    padding: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sm,
    backgroundColor: colors.surfaceWarm,
  },
  day: { marginBottom: -2 },
}));
