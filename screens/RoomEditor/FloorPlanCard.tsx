import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Touchable } from '@/components/common/Touchable';
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, SPACING } from '@/components/theme';
import { getItemIcon } from '@/domain/catalogue/getItemIcon';
import type { FloorPlan } from '@/types/floorPlan';
import type { Item } from '@/types/item';
import type { RoomReference } from '@/types/job';
import type { Navigation } from '@/types/navigation';

import { FloorPlanView } from './FloorPlanView';
import { ItemSummary } from './ItemSummary';
import { ItemSwitch } from './ItemSwitch';
import { ItemTags } from './ItemTags';

interface FloorPlanCardProps {
  reference: RoomReference;
  plan: FloorPlan;
  items: Item[];
  selectedItemId: string | null;
  onSelect(itemId: string): void;
}

/** The floor plan, with the selected item below it, since its row may be far down the list. */
export function FloorPlanCard({
  reference,
  plan,
  items,
  selectedItemId,
  onSelect,
}: FloorPlanCardProps): ReactNode {
  const navigation = useNavigation<Navigation>();
  const isWide = useWindowDimensions().width >= MAX_CONTENT_WIDTH;
  const item = items.find(({ id }) => id === selectedItemId);

  return (
    <Card style={styles.card}>
      <FloorPlanView
        plan={plan}
        items={items}
        aspectRatio={isWide ? 2 : 3 / 2}
        selectedItemId={selectedItemId}
        onSelect={onSelect}
      />
      {item && (
        <>
          <View style={styles.selection}>
            <IconTile icon={getItemIcon(item)} tone="warning" />
            <Touchable
              onPress={() => navigation.navigate('ItemEditor', { ...reference, itemId: item.id })}
              style={styles.summary}
            >
              <ItemSummary item={item} />
            </Touchable>
            <ItemSwitch reference={reference} item={item} />
          </View>
          <ItemTags reference={reference} item={item} />
        </>
      )}
      {!item && items.length > 0 && plan.pieces.length > 0 && (
        <AppText variant="caption" color="textSecondary" align="center">
          Tap a piece to switch it on or off
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  selection: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  summary: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
