import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { createStyles, MIN_TARGET_SIZE, RADII, SPACING } from '@/components/theme';
import { formatBoxCount } from '@/domain/inventory/boxes';
import { useBoxCounter } from '@/hooks/useRoomCounters';
import type { RoomReference } from '@/types/job';

/** Offers the box estimate while the room has no boxes, and then adjusts their count. */
export function BoxCounter({ reference }: { reference: RoomReference }): ReactNode {
  const styles = useStyles();
  const { count, estimatedCount, onAdd, onRemove } = useBoxCounter(reference);

  if (count === 0) {
    return (
      <Touchable onPress={onAdd} style={[styles.control, styles.estimate]}>
        <Icon name="package-variant-closed" color="warning" />
        <AppText variant="strong" color="warning">
          {`Add ${formatBoxCount(estimatedCount)}`}
        </AppText>
      </Touchable>
    );
  }
  return (
    <View style={styles.control}>
      <IconButton icon="minus" label="Remove a box" onPress={onRemove} />
      <AppText variant="strong" isNumeric>
        {formatBoxCount(count)}
      </AppText>
      <IconButton icon="plus" label="Add a box" onPress={onAdd} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  control: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.sm,
    backgroundColor: colors.surfaceMuted,
  },
  estimate: { gap: SPACING.sm, paddingHorizontal: SPACING.md, backgroundColor: colors.warningFill },
}));
