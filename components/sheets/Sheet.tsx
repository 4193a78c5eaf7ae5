import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { ThemedPortal } from '@/components/common/ThemedPortal';
import { useBackButton } from '@/components/common/useBackButton';
import {
  createStyles,
  MAX_CONTENT_WIDTH,
  RADII,
  SPACING,
  TRANSITION_DURATION_MS,
} from '@/components/theme';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Rendered in a portal, where navigation hooks are not available. */
  children: ReactNode;
}

/** A bottom sheet as tall as its content. It is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideMargin = Math.max(0, (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2);

  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ThemedPortal>
      <Animated.View
        aria-modal
        onAccessibilityEscape={onClose}
        exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          // An accessible container would hide its children from VoiceOver.
          accessible={false}
          enablePanDownToClose
          topInset={insets.top + SPACING.sm}
          backdropComponent={Backdrop}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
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
    </ThemedPortal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();

  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.surface,
    borderRadius: 0,
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
  },
  handle: { width: 40, backgroundColor: colors.borderStrong, opacity: 0.5 },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  title: { flex: 1 },
}));
