import type { ReactNode } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { TextButton, type TextButtonProps } from '@/components/common/TextButton';
import {
  createStyles,
  MIN_TARGET_SIZE,
  RADII,
  SPACING,
  TONES,
  TRANSITION_DURATION_MS,
} from '@/components/theme';
import type { IconName } from '@/types/icon';

const ICONS = {
  success: 'check-circle',
  danger: 'alert-circle',
  info: 'information',
} satisfies Record<string, IconName>;

interface ToastPillProps {
  message: string;
  tone: keyof typeof ICONS;
  action?: TextButtonProps;
}

export function ToastPill({ message, tone, action }: ToastPillProps): ReactNode {
  const styles = useStyles();

  return (
    <Animated.View
      role="alert"
      entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
      style={[styles.pill, !action && styles.passive]}
    >
      <Icon name={ICONS[tone]} size={20} color={TONES[tone].text} />
      <AppText variant="label" numberOfLines={5} style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} />}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    minHeight: MIN_TARGET_SIZE + SPACING.xs,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surface,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  // Taps pass through to the header's buttons.
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACING.sm },
}));
