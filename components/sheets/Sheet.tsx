import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/components/theme';

import { SheetFrame } from './SheetFrame';
import { SheetTitle } from './SheetTitle';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Rendered in a portal, where navigation hooks are not available. */
  children: ReactNode;
}

/** A bottom sheet as tall as its content. It is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <SheetFrame onClose={onClose}>
      <BottomSheetScrollView>
        <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
          <SheetTitle title={title} onClose={onClose} />
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.lg, gap: SPACING.md } });
