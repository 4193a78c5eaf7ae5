import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, createStyles, SPACING } from '@/components/theme';

/** Holds a screen's main actions in a row, above the home bar or the keyboard. */
export function BottomBar({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);

  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - SPACING.md }}>
      <View style={[styles.bar, { paddingBottom }]}>
        <View style={styles.row}>{children}</View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    paddingTop: SPACING.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  row: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
}));
