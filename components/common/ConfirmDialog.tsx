import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, RADII, SPACING } from '@/components/theme';
import type { IconName } from '@/types/icon';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { ModalPortal } from './ModalPortal';

const MAX_WIDTH = 380;

interface ConfirmDialogProps {
  title: string;
  message: string;
  icon: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Also called for a tap outside the dialog and for Android's back button. */
  onCancel(): void;
}

/** A confirmation that is open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // In points: on iOS, Paper applies `width` to an outer view and the maximums to an inner one.
  const size = {
    width: Math.min(width - 2 * SPACING.xl, MAX_WIDTH),
    maxHeight: height - insets.top - insets.bottom - 2 * SPACING.xl,
  };

  // An open keyboard would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ModalPortal>
      <Dialog visible onDismiss={onCancel} style={[styles.dialog, size]}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <IconTile icon={icon} tone={isDestructive ? 'danger' : undefined} size={56} />
          <AppText role="heading" variant="title" align="center" style={styles.text}>
            {title}
          </AppText>
          <AppText color="textSecondary" align="center" style={styles.text}>
            {message}
          </AppText>
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          </View>
        </ScrollView>
      </Dialog>
    </ModalPortal>
  );
}

const useStyles = createStyles((colors) => ({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // Paper adds the top margin to a dialog's first child.
  content: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xl, paddingTop: 0 },
  text: { width: '100%' },
  buttons: { width: '100%', gap: SPACING.sm, marginTop: SPACING.sm },
}));
