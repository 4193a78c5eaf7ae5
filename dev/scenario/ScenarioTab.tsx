import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { RADII, SPACING } from '@/components/theme';
import { LIGHT_COLORS } from '@/data/palette';

/** Fits in the screen margin, so that it covers no control of the app. */
export function ScenarioTab({ onPress }: { onPress(): void }): ReactNode {
  return (
    <Touchable aria-label="Scenarios" onPress={onPress} style={styles.tab}>
      <Icon name="flask-outline" size={13} color="onHeader" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '55%',
    right: 0,
    width: SPACING.lg,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADII.sm,
    borderBottomLeftRadius: RADII.sm,
    backgroundColor: LIGHT_COLORS.scrim,
  },
});
