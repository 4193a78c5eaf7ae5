import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { useFormatter } from '@/components/format/useFormatter';
import { SPACING, type Tone } from '@/components/theme';
import { addOmissions, describeOmissions, NO_OMISSIONS } from '@/domain/backup/omissions';
import type { JobOutcome, RestorePlan } from '@/types/restore';
import { formatCount } from '@/utils/formatCount';

import { countJobs } from './describePlan';

const PILLS: { outcomes: JobOutcome[]; label: string; tone: Tone }[] = [
  { outcomes: ['conflict'], label: 'to decide', tone: 'warning' },
  { outcomes: ['replace', 'extend'], label: 'to update', tone: 'info' },
  { outcomes: ['add', 'copy'], label: 'to add', tone: 'success' },
  { outcomes: ['leave'], label: 'to leave', tone: 'neutral' },
];

interface PlanSummaryProps {
  plan: RestorePlan;
  /** The phone's currency after the restore. */
  nextCurrency: string;
}

export function PlanSummary({ plan, nextCurrency }: PlanSummaryProps): ReactNode {
  const { currency, formatTimestamp } = useFormatter();
  const { kind, jobs, exportedAt, settings } = plan.file;
  const omissionsText = describeOmissions(jobs.reduce(addOmissions, NO_OMISSIONS));

  return (
    <>
      <Card>
        <View style={styles.row}>
          <IconTile icon={kind === 'job' ? 'truck-outline' : 'archive-outline'} />
          <View style={styles.texts}>
            <AppText role="heading" variant="heading">
              {kind === 'job' ? 'Shared job' : `Backup of ${formatCount(jobs.length, 'job')}`}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              Made {formatTimestamp(exportedAt, 'mediumWithTime')}
            </AppText>
          </View>
        </View>
        {jobs.length > 1 && (
          <View style={styles.pills}>
            {PILLS.map(({ outcomes, label, tone }) => {
              const count = countJobs(plan, ...outcomes);
              return count > 0 && <Pill key={label} label={`${count} ${label}`} tone={tone} />;
            })}
          </View>
        )}
      </Card>
      {settings.currency !== currency && (
        <Notice
          icon="cash-multiple"
          title={`The file is priced in ${settings.currency}`}
          message={
            nextCurrency === currency
              ? `This device uses ${currency} and does not convert rates. Issued quotes keep their currency.`
              : `This device will change from ${currency} to ${nextCurrency}. Rates are not converted.`
          }
        />
      )}
      {omissionsText && (
        <Notice
          title={`The file lacks ${omissionsText}`}
          message="The device that made it could not read that data."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
