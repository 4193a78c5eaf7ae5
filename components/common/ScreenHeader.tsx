import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, createStyles, MIN_TARGET_SIZE, RADII, SPACING } from '@/components/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  onClose?(): void;
  /** Replaces the back button on the home screen, whose title is larger. */
  leading?: ReactNode;
  /** `IconButton`s of the `header` variant. */
  actions?: ReactNode;
  /** Figures or a search field below the title. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  onClose,
  leading,
  actions,
  children,
}: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isRounded = Boolean(children || leading);

  return (
    <View
      style={[
        styles.header,
        isRounded && styles.rounded,
        { paddingTop: Math.max(insets.top + SPACING.xs, SPACING.md) },
      ]}
    >
      <View style={styles.column}>
        <View style={styles.titleRow}>
          {leading}
          {onBack && (
            <IconButton variant="header" icon="arrow-left" label="Back" onPress={onBack} />
          )}
          {onClose && <IconButton variant="header" icon="close" label="Close" onPress={onClose} />}
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant={leading ? 'title' : 'heading'}
              color="onHeader"
              numberOfLines={1}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="onHeaderSecondary" numberOfLines={2}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions ? <View style={styles.actions}>{actions}</View> : null}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { backgroundColor: colors.header, paddingBottom: SPACING.md },
  rounded: {
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADII.lg,
    borderBottomRightRadius: RADII.lg,
  },
  column: { ...CONTENT_COLUMN, gap: SPACING.md },
  titleRow: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', gap: 6, marginLeft: -6 },
}));
