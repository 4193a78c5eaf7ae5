import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { ModalPortal } from '@/components/common/ModalPortal';
import { useBackButton } from '@/components/common/useBackButton';
import { MAX_CONTENT_WIDTH, SPACING, TRANSITION_DURATION_MS } from '@/components/theme';

import { SheetBackdrop, SheetBackground, SheetHandle } from './sheetParts';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Rendered in a portal, where navigation hooks are not available. */
  children: ReactNode;
}

/** A bottom sheet as tall as its content. It is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const sideMargin = Math.max(0, (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2);

  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ModalPortal>
      <Animated.View
        onAccessibilityEscape={onClose}
        exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          // An accessible container would hide its children from VoiceOver.
          accessible={false}
          accessibilityLabel={null}
          accessibilityRole={null}
          enablePanDownToClose
          topInset={insets.top + SPACING.sm}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          style={{ marginHorizontal: sideMargin }}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
              <View style={styles.titleRow}>
                <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
                  {title}
                </AppText>
                <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  title: { flex: 1 },
});
