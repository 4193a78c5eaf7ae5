import { useMemo, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { FloorPlanDrawing } from '@/components/cards/FloorPlanDrawing';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TARGET_SIZE } from '@/components/theme';
import { getItemIcon } from '@/domain/catalogue/getItemIcon';
import { canFitIcon, createPlanGeometry } from '@/domain/scan/planGeometry';
import type { FloorPlan, PlanPoint } from '@/types/floorPlan';
import type { Item } from '@/types/item';
import { indexById } from '@/utils/indexById';

const ICON_SIZE = 16;

interface FloorPlanViewProps {
  plan: FloorPlan;
  items: Item[];
  /** Width / height. The plan takes the width of its parent. */
  aspectRatio: number;
  selectedItemId: string | null;
  onSelect(itemId: string): void;
}

/** A floor plan to scale, with a button on each piece of furniture. */
export function FloorPlanView({
  plan,
  items,
  aspectRatio,
  selectedItemId,
  onSelect,
}: FloorPlanViewProps): ReactNode {
  const [layoutWidth, setLayoutWidth] = useState(0);
  const geometry = useMemo(() => createPlanGeometry(plan, aspectRatio), [plan, aspectRatio]);
  const itemsById = indexById(items);
  const pieces = geometry.pieces.flatMap((piece) => {
    const item = itemsById.get(piece.itemId);
    return item ? { ...piece, item } : [];
  });
  const iconSizeCm = (ICON_SIZE * geometry.width) / layoutWidth;

  function getFrame([x, y]: PlanPoint, [width, height]: PlanPoint): ViewStyle {
    return {
      left: `${(100 * (x - width / 2)) / geometry.width}%`,
      top: `${(100 * (y - height / 2)) / geometry.height}%`,
      width: `${(100 * width) / geometry.width}%`,
      height: `${(100 * height) / geometry.height}%`,
    };
  }

  return (
    <View
      style={[styles.plan, { aspectRatio }]}
      onLayout={(event) => setLayoutWidth(event.nativeEvent.layout.width)}
    >
      <View accessible role="img" aria-label="Floor plan" style={StyleSheet.absoluteFill}>
        <FloorPlanDrawing
          geometry={geometry}
          itemsById={itemsById}
          selectedItemId={selectedItemId}
        />
      </View>
      {/* Minimum-size targets for small pieces. `hitSlop` would overlap the pieces beside them. */}
      {pieces.map(({ item, centre }, index) => (
        <Pressable
          key={index}
          aria-hidden
          tabIndex={-1}
          onPress={() => onSelect(item.id)}
          style={[getFrame(centre, [0, 0]), styles.minimumTarget]}
        />
      ))}
      {pieces.map((piece, index) => {
        const { item } = piece;
        const isSelected = item.id === selectedItemId;
        const includedColor = isSelected ? 'onAccent' : 'icon';
        return (
          <Touchable
            key={index}
            aria-label={`On the plan: ${item.name}${item.included ? '' : ', not moving'}`}
            aria-selected={isSelected}
            onPress={() => onSelect(item.id)}
            style={[styles.piece, getFrame(piece.centre, piece.size)]}
          >
            {canFitIcon(pieces, piece, iconSizeCm) && (
              <Icon
                name={getItemIcon(item)}
                size={ICON_SIZE}
                color={item.included ? includedColor : 'textSecondary'}
              />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plan: { width: '100%' },
  piece: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  minimumTarget: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    margin: -MIN_TARGET_SIZE / 2,
  },
});
