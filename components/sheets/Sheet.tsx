import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { ModalPortal } from '@/components/common/ModalPortal';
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
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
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

// Screen readers announce the library's own background and handle as sliders, which do nothing.
function Background({ style, pointerEvents }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background, { pointerEvents }]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: RADII.full,
    backgroundColor: colors.borderStrong,
    opacity: 0.5,
  },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  title: { flex: 1 },
}));
