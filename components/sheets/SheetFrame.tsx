import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalPortal } from '@/components/common/ModalPortal';
import { useBackButton } from '@/components/common/useBackButton';
import { MAX_CONTENT_WIDTH, SPACING, TRANSITION_DURATION_MS } from '@/components/theme';

import { SheetBackdrop, SheetBackground, SheetHandle } from './sheetParts';

interface SheetFrameProps {
  onClose(): void;
  /** One of the library's scrollables, which gives the sheet its height. */
  children: ReactNode;
}

/** The portal, backdrop and gestures that `Sheet` and `ChoiceSheet` share. */
export function SheetFrame({ onClose, children }: SheetFrameProps): ReactNode {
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
          {children}
        </BottomSheet>
      </Animated.View>
    </ModalPortal>
  );
}
