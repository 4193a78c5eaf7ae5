import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/components/theme';
import { describeHandling, getRowName } from '@/domain/inventory/checklistEntries';
import type { ChecklistRow } from '@/domain/inventory/checklistRows';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectRowTicks } from '@/redux/selectors/checklist';
import { stepLoadedCount, toggleRow, toggleUnit } from '@/redux/thunks/ticks';

import { RowDescription } from './RowDescription';
import { TICK_BOX_SIZE, TickBox } from './TickBox';
import { UnitBoxes } from './UnitBoxes';
import { UnitCounter } from './UnitCounter';

/** Up to this many boxes fit beside the name on a small phone. */
const MAX_INLINE_UNIT_COUNT = 2;
/** Three lines of boxes. A larger quantity gets a counter. */
const MAX_BOX_UNIT_COUNT = 18;

interface ChecklistRowViewProps {
  jobId: string;
  row: ChecklistRow;
}

/** Subscribes to its own ticks, so that a tick renders no other row. */
export const ChecklistRowView = memo(function ChecklistRowView({
  jobId,
  row,
}: ChecklistRowViewProps): ReactNode {
  const dispatch = useAppDispatch();
  const ticks = useAppSelector((state) => selectRowTicks(state, jobId, row.id));
  const { unitCount } = row;
  const name = getRowName(row);
  const isLoaded = ticks.length === unitCount;

  const description = <RowDescription row={row} loadedCount={ticks.length} />;
  const wholeRowProps = {
    role: 'checkbox',
    'aria-label': unitCount === 1 ? name : `${name}, all ${unitCount}`,
    'aria-checked': isLoaded || (ticks.length > 0 && 'mixed'),
    accessibilityHint: describeHandling(row),
    onPress: () => dispatch(toggleRow(jobId, row)),
  } as const;

  if (unitCount === 1) {
    return (
      <Touchable {...wholeRowProps} style={[styles.row, styles.line]}>
        {description}
        <TickBox isTicked={isLoaded} />
      </Touchable>
    );
  }

  const units =
    unitCount <= MAX_BOX_UNIT_COUNT ? (
      <UnitBoxes
        name={name}
        unitCount={unitCount}
        ticks={ticks}
        onToggle={(unitIndex) => dispatch(toggleUnit(jobId, row, unitIndex))}
      />
    ) : (
      <UnitCounter
        name={name}
        unitCount={unitCount}
        loadedCount={ticks.length}
        onStep={(step) => dispatch(stepLoadedCount(jobId, row, step))}
      />
    );

  if (unitCount <= MAX_INLINE_UNIT_COUNT) {
    return (
      <View style={[styles.row, styles.line]}>
        <Touchable {...wholeRowProps} style={[styles.line, styles.nameTarget]}>
          {description}
        </Touchable>
        {units}
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        {description}
        <Touchable {...wholeRowProps} style={styles.allTarget}>
          <AppText variant="strong" color={isLoaded ? 'textSecondary' : 'warning'}>
            {isLoaded ? 'Clear' : 'Tick all'}
          </AppText>
        </Touchable>
      </View>
      {units}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: 14, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  nameTarget: { flex: 1, minHeight: TICK_BOX_SIZE },
  // The fixed width fits both labels at the largest text size, so the name keeps its line breaks.
  allTarget: {
    width: 88,
    minHeight: TICK_BOX_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
