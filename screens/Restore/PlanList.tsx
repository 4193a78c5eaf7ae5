import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/common/Section';
import { CONTENT_COLUMN, SPACING } from '@/components/theme';
import { getResolution } from '@/domain/backup/mergeJob';
import type { ConflictResolution, RestoreChoices, RestorePlan } from '@/types/restore';

import { buildPlanRows, type PlanRow } from './describePlan';
import { PlannedJobRow } from './PlannedJobRow';

interface PlanListProps {
  plan: RestorePlan;
  choices: RestoreChoices;
  onResolve(jobId: string, resolution: ConflictResolution): void;
  /** The cards above the jobs. */
  children: ReactNode;
}

export function PlanList({ plan, choices, onResolve, children }: PlanListProps): ReactNode {
  const rows = useMemo(() => buildPlanRows(plan), [plan]);

  function renderRow({ item: row }: { item: PlanRow }): ReactElement {
    if (row.kind === 'heading') {
      return (
        <View style={styles.heading}>
          <Section title={row.title} footnote={row.note} />
        </View>
      );
    }
    return (
      <View style={CONTENT_COLUMN}>
        <PlannedJobRow
          plannedJob={row.plannedJob}
          isFirst={row.isFirst}
          isLast={row.isLast}
          resolution={getResolution(choices, row.plannedJob.bundle.job.id)}
          onResolve={onResolve}
        />
      </View>
    );
  }

  return (
    <View style={styles.list}>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: SPACING.lg },
  header: { ...CONTENT_COLUMN, paddingTop: SPACING.lg, gap: SPACING.lg },
  heading: { ...CONTENT_COLUMN, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
