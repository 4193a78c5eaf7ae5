import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING, useColors, type Tone } from '@/components/theme';
import type { IconName } from '@/types/icon';

import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface StateMessageProps {
  title: string;
  message?: string;
  illustration?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** The action buttons below the message. */
  children?: ReactNode;
}

/** An empty, completed or error state, centred in the space that it is given. */
export function StateMessage({
  title,
  message,
  illustration,
  icon,
  tone,
  children,
}: StateMessageProps): ReactNode {
  return (
    <View style={styles.state}>
      {illustration ?? (icon && <IconTile icon={icon} tone={tone} size={64} />)}
      <AppText role="heading" variant="title" align="center" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

export function LoadingState({ label }: { label: string }): ReactNode {
  const colors = useColors();

  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={colors.primary} />
      <AppText color="textSecondary">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  text: { width: '100%', maxWidth: 300 },
  buttons: { width: '100%', maxWidth: 260, gap: SPACING.sm, marginTop: SPACING.sm },
});
