import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { createStyles, RADII } from '@/components/theme';

export const TICK_BOX_SIZE = 48;

interface TickBoxProps {
  isTicked: boolean;
  /** Shown in an empty box, in a row of several units. */
  unitNumber?: number;
}

/** Draws the state of one unit. Its parent is the control. */
export function TickBox({ isTicked, unitNumber }: TickBoxProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.box, isTicked && styles.tickedBox]}>
      {isTicked ? (
        <Icon name="check" size={26} color="onSuccess" />
      ) : (
        <AppText variant="strong" color="textSecondary">
          {unitNumber}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    width: TICK_BOX_SIZE,
    height: TICK_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sm,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  tickedBox: { borderColor: colors.success, backgroundColor: colors.success },
}));
