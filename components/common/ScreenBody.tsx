import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from '@/components/theme';

/** Distance between the focused field and the keyboard, for the bottom bar and an error line. */
const KEYBOARD_OFFSET = 120;

interface ScreenBodyProps {
  children: ReactNode;
}

/** The scrolling, keyboard-aware body of every screen that is not a virtualized list. */
export function ScreenBody({ children }: ScreenBodyProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={[styles.column, { paddingBottom: insets.bottom + SPACING.lg }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  column: { ...CONTENT_COLUMN, flexGrow: 1, paddingTop: SPACING.lg, gap: SPACING.lg },
});
