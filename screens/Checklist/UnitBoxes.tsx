import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/components/theme';
import { hasTick } from '@/domain/inventory/ticks';
import type { Tick } from '@/types/job';

import { TickBox } from './TickBox';

interface UnitBoxesProps {
  name: string;
  unitCount: number;
  ticks: Tick[];
  onToggle(unitIndex: number): void;
}

export function UnitBoxes({ name, unitCount, ticks, onToggle }: UnitBoxesProps): ReactNode {
  return (
    <View style={styles.boxes}>
      {Array.from({ length: unitCount }, (_, unitIndex) => {
        const isTicked = hasTick(ticks, unitIndex);
        return (
          <Touchable
            key={unitIndex}
            role="checkbox"
            aria-label={`${name}, ${unitIndex + 1} of ${unitCount}`}
            aria-checked={isTicked}
            hitSlop={SPACING.xs}
            onPress={() => onToggle(unitIndex)}
          >
            <TickBox isTicked={isTicked} unitNumber={unitIndex + 1} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
