import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { createStyles, MIN_TARGET_SIZE, RADII, SPACING } from '@/components/theme';
import type { IconName } from '@/types/icon';

export interface CounterTileProps {
  name: string;
  icon: IconName;
  caption: string;
  count: number;
  onAdd(): void;
  onRemove(): void;
  /** Offered in place of the count badge while `count` is 0. */
  onDelete?(): void;
}

/** A tile that adds one unit with each tap, and shows the count and a minus button. */
export function CounterTile({
  name,
  icon,
  caption,
  count,
  onAdd,
  onRemove,
  onDelete,
}: CounterTileProps): ReactNode {
  const styles = useStyles();
  const isAdded = count > 0;
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={isAdded ? `Add ${name}, ${count} added` : `Add ${name}`}
        accessibilityHint={caption}
        onPress={() => onAdd()}
        style={[styles.tile, isAdded && styles.addedTile]}
      >
        <Icon name={icon} size={30} />
        <View style={styles.name}>
          <AppText variant="captionStrong" align="center" numberOfLines={2} style={styles.nameText}>
            {name}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary" isNumeric numberOfLines={1}>
          {caption}
        </AppText>
        {isAdded && (
          <View style={[styles.disc, styles.badge]}>
            <AppText variant="captionStrong" color="onAccent" isNumeric>
              {count}
            </AppText>
          </View>
        )}
      </Touchable>
      {isAdded && (
        <Touchable
          aria-label={`Remove one: ${name}`}
          onPress={() => onRemove()}
          style={[styles.corner, styles.start]}
        >
          <View style={[styles.disc, styles.minus]}>
            <Icon name="minus" size={16} color="text" />
          </View>
        </Touchable>
      )}
      {!isAdded && onDelete && (
        <Touchable
          aria-label={`Delete ${name} from my catalogue`}
          onPress={() => onDelete()}
          style={[styles.corner, styles.end]}
        >
          <View style={styles.disc}>
            <Icon name="trash-can-outline" size={18} color="textSecondary" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: 6,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  addedTile: { borderColor: colors.accent, backgroundColor: colors.warningFill },
  name: { flexGrow: 1, width: '100%', minHeight: 32, justifyContent: 'center' },
  nameText: { lineHeight: 15 },
  disc: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  badge: {
    position: 'absolute',
    top: 4,
    right: 4,
    paddingHorizontal: SPACING.xs,
    backgroundColor: colors.accent,
  },
  minus: { borderWidth: 1, borderColor: colors.borderStrong, backgroundColor: colors.surface },
  corner: {
    position: 'absolute',
    top: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    padding: 5,
  },
  start: { left: 0, alignItems: 'flex-start' },
  end: { right: 0, alignItems: 'flex-end' },
}));
