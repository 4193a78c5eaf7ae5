import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/common/Pill';
import { Section } from '@/components/common/Section';
import { SPACING } from '@/components/theme';
import { countLoadedUnits, type ChecklistRow } from '@/domain/inventory/checklistRows';
import { useAppSelector } from '@/hooks/useStore';
import { selectTicks } from '@/redux/selectors/checklist';

interface RoomHeadingProps {
  jobId: string;
  name: string;
  /** Every row of the room, including those that a filter hides. */
  rows: ChecklistRow[];
}

export const RoomHeading = memo(function RoomHeading({
  jobId,
  name,
  rows,
}: RoomHeadingProps): ReactNode {
  const loadedCount = useAppSelector((state) => countLoadedUnits(rows, selectTicks(state, jobId)));
  const unitCount = rows.reduce((sum, row) => sum + row.unitCount, 0);
  const label = `${loadedCount}/${unitCount}`;

  return (
    <View style={styles.heading}>
      <Section
        title={name}
        action={
          loadedCount === unitCount ? (
            <Pill label={label} tone="success" icon="check" />
          ) : (
            <Pill label={label} tone={loadedCount > 0 ? 'warning' : 'neutral'} />
          )
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
