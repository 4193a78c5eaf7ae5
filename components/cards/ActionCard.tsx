import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { createStyles, RADII, SPACING } from '@/components/theme';
import type { IconName } from '@/types/icon';

interface ActionCardProps {
  title: string;
  description: string;
  icon: IconName;
  isDark?: boolean;
  onPress(): void;
}

/** A large button for one of two ways to continue. The dark one is the preferred way. */
export function ActionCard({
  title,
  description,
  icon,
  isDark,
  onPress,
}: ActionCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={[styles.card, isDark && styles.darkCard]}
    >
      <View style={[styles.tile, isDark && styles.darkTile]}>
        <Icon name={icon} size={30} color={isDark ? 'accent' : 'icon'} />
      </View>
      <View style={styles.texts}>
        <AppText variant="title" color={isDark ? 'onHeader' : 'text'}>
          {title}
        </AppText>
        <AppText variant="caption" color={isDark ? 'onHeaderSecondary' : 'textSecondary'}>
          {description}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.lg,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  darkCard: { borderColor: colors.headerControlBorder, backgroundColor: colors.header },
  tile: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
    backgroundColor: colors.surfaceWarm,
  },
  darkTile: { backgroundColor: colors.headerControl },
  texts: { flex: 1, gap: 2 },
}));
