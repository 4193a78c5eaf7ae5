import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { Section } from '@/components/common/Section';
import { StateMessage } from '@/components/common/StateMessage';
import { SPACING } from '@/components/theme';
import { useAppSelector } from '@/hooks/useStore';
import { selectRoom } from '@/redux/selectors/jobs';
import type { RoomReference } from '@/types/job';
import type { ScreenProps } from '@/types/navigation';

import { AfterScanStep } from './AfterScanStep';
import { FloorPlanCard } from './FloorPlanCard';

interface RoomOverviewProps {
  reference: RoomReference;
  isNewScan: boolean;
  selectedItemId: string | null;
  onSelect(itemId: string): void;
}

/** The list header: scan notices, the floor plan and the item count. */
export function RoomOverview({
  reference,
  isNewScan,
  selectedItemId,
  onSelect,
}: RoomOverviewProps): ReactNode {
  const navigation = useNavigation<ScreenProps<'RoomEditor'>['navigation']>();
  const room = useAppSelector((state) => selectRoom(state, reference));
  if (!room) return null;

  const { items, floorPlan } = room;
  const includedCount = items.filter((item) => item.included).length;
  const uncheckedCount = items.filter((item) => item.needsCheck).length;

  return (
    <View style={styles.overview}>
      {room.isPartialScan && (
        <Notice
          title="Partial scan"
          message="Part of the room was not captured. Add anything that is missing."
        />
      )}
      {floorPlan && (
        <FloorPlanCard
          reference={reference}
          plan={floorPlan}
          items={items}
          selectedItemId={selectedItemId}
          onSelect={onSelect}
        />
      )}
      {isNewScan && (
        <AfterScanStep
          reference={reference}
          onDone={() => navigation.setParams({ isNewScan: false })}
        />
      )}
      {items.length > 0 ? (
        <Section
          title={`Items · ${includedCount} of ${items.length} moving`}
          action={
            uncheckedCount > 0 && <Pill tone="warning" label={`${uncheckedCount} to check`} />
          }
        />
      ) : (
        <Card>
          <StateMessage
            icon="sofa-outline"
            title="No items yet"
            message="Tap Add items to pick pieces from the catalogue."
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
