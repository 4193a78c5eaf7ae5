import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TARGET_SIZE, RADII, SCANNER_COLORS, SPACING } from '@/components/theme';

export interface ScanTopBarProps {
  roomName: string;
  onCancel(): void;
}

/** `children` follow the room name in the title. */
export function ScanTopBar({
  roomName,
  onCancel,
  children,
}: PropsWithChildren<ScanTopBarProps>): ReactNode {
  const paddingTop = Math.max(useSafeAreaInsets().top + SPACING.xs, SPACING.md);

  return (
    <View style={[styles.bar, { paddingTop }]}>
      <Touchable
        aria-label="Cancel"
        onPress={() => onCancel()}
        style={[styles.control, styles.button]}
      >
        <Icon name="close" color="text" />
      </Touchable>
      <View style={[styles.control, styles.title]}>
        <AppText role="heading" variant="strong" numberOfLines={1} style={styles.roomName}>
          {roomName}
        </AppText>
        {children}
      </View>
      <View style={styles.spacer} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  control: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: SCANNER_COLORS.border,
    backgroundColor: SCANNER_COLORS.panel,
  },
  button: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
  // Centres the title, and shrinks well before the title does.
  spacer: { width: MIN_TARGET_SIZE, flexShrink: 1000 },
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
  },
  roomName: { flexShrink: 1 },
});
