import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/components/common/useAnnouncement';
import { SPACING } from '@/components/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSaveStatus } from '@/redux/selectors/storage';
import { dismissToast, selectToast } from '@/redux/slices/toast';
import { retrySaves, SAVE_FAILURE_MESSAGE } from '@/redux/thunks/saves';
import { undoDeletion } from '@/redux/thunks/undoDeletion';

import { ToastPill } from './ToastPill';

const SHORT_DURATION_MS = 3000;
/** For a toast that needs reading or offers Undo. */
const LONG_DURATION_MS = 7000;

/** The height of a header's title row. A toast below it does not cover the back button. */
const HEADER_HEIGHT = 60;

export function ToastHost(): ReactNode {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const toast = useAppSelector(selectToast);
  const hasSaveFailed = useAppSelector((state) => selectSaveStatus(state) === 'failed');

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isLong = toast.deletion || toast.tone === 'error';
    const timer = setTimeout(
      () => dispatch(dismissToast()),
      isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  useAnnouncement(hasSaveFailed ? SAVE_FAILURE_MESSAGE : null);

  if (!toast && !hasSaveFailed) return null;
  const deletion = toast?.deletion;

  return (
    <Portal>
      <View style={[styles.host, { top: insets.top + HEADER_HEIGHT }]}>
        {hasSaveFailed && (
          <ToastPill
            tone="danger"
            message={SAVE_FAILURE_MESSAGE}
            action={{ label: 'Retry', onPress: () => dispatch(retrySaves()) }}
          />
        )}
        {toast && (
          <ToastPill
            key={toast.id}
            tone={toast.tone === 'error' ? 'danger' : toast.tone}
            message={toast.message}
            action={deletion && { label: 'Undo', onPress: () => dispatch(undoDeletion(deletion)) }}
          />
        )}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
