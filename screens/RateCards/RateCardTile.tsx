import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Figure } from '@/components/common/Figure';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { Pill } from '@/components/common/Pill';
import { Touchable } from '@/components/common/Touchable';
import { useFormatter } from '@/components/format/useFormatter';
import { createStyles, MIN_TARGET_SIZE, RADII, SPACING } from '@/components/theme';
import type { RateCard } from '@/types/price';
import { getUnitSymbol } from '@/utils/units';

interface RateCardTileProps {
  card: RateCard;
  isReadOnly: boolean;
  onPress(): void;
  onOpenMenu?(): void;
}

export function RateCardTile({
  card,
  isReadOnly,
  onPress,
  onOpenMenu,
}: RateCardTileProps): ReactNode {
  const styles = useStyles();
  const { formatMoney, formatRate, unitSystem } = useFormatter();
  const figures = {
    [`Per ${getUnitSymbol('volume', unitSystem)}`]: formatRate(card.pricePerM3, 'volumeRate'),
    [`Per ${getUnitSymbol('distance', unitSystem)}`]: formatRate(card.perKm, 'distanceRate'),
    Minimum: formatMoney(card.minimumCharge),
  };

  return (
    <View>
      <Touchable onPress={() => onPress()} style={styles.tile}>
        <View style={[styles.titleRow, onOpenMenu && styles.besideMenu]}>
          <IconTile icon="tag-outline" />
          <View style={styles.titles}>
            <AppText variant="heading" numberOfLines={2}>
              {card.name}
            </AppText>
            {(card.isDefault || card.isExample || isReadOnly) && (
              <View style={styles.wrappingRow}>
                {card.isDefault && <Pill label="Default" tone="success" />}
                {card.isExample && <Pill label="Example rates" tone="warning" />}
                {isReadOnly && <Pill label="Read-only" icon="lock" />}
              </View>
            )}
          </View>
          {!onOpenMenu && <Icon name="chevron-right" color="borderStrong" />}
        </View>
        <View style={styles.wrappingRow}>
          {Object.entries(figures).map(([label, amount]) => (
            <Figure
              key={label}
              label={label}
              value={amount}
              variant="strong"
              style={styles.figure}
            />
          ))}
        </View>
      </Touchable>
      {onOpenMenu && (
        <View style={styles.menu}>
          <IconButton icon="dots-horizontal" label={`More for ${card.name}`} onPress={onOpenMenu} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { padding: 14, gap: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  besideMenu: { paddingRight: MIN_TARGET_SIZE },
  titles: { flex: 1, gap: SPACING.xs },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  figure: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sm,
    backgroundColor: colors.surfaceMuted,
  },
  // A sibling of the tile: a screen reader cannot reach a control nested in another.
  menu: { position: 'absolute', top: SPACING.md, right: SPACING.sm },
}));
