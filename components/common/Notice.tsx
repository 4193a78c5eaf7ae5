import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import {
  RADII,
  SPACING,
  TONES,
  TRANSITION_DURATION_MS,
  useColors,
  type Tone,
} from '@/components/theme';
import type { IconName } from '@/types/icon';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** One short `TextButton` beside the text. */
  trailing?: ReactNode;
  /** `TextButton`s on a line of their own below the text. */
  actions?: ReactNode;
}

/** A tinted card that explains a state and offers what to do about it. */
export function Notice({
  title,
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  trailing,
  actions,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const { text, fill } = TONES[tone];

  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <View style={styles.row}>
        <Icon name={icon} color={text} />
        <View style={styles.texts}>
          <AppText variant="strong">{title}</AppText>
          {message ? <AppText variant="caption">{message}</AppText> : null}
        </View>
        {trailing}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: SPACING.md, borderRadius: RADII.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xl,
    marginBottom: -SPACING.sm,
  },
});
