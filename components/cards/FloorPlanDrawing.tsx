import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/components/theme';
import type { PlanGeometry } from '@/domain/scan/planGeometry';
import type { Item } from '@/types/item';

interface FloorPlanDrawingProps {
  geometry: PlanGeometry;
  /** A piece whose item is absent has been deleted, and is not drawn. */
  itemsById: Map<string, Item>;
  selectedItemId?: string | null;
  /** Multiplies every stroke width. */
  strokeScale?: number;
}

export function FloorPlanDrawing({
  geometry,
  itemsById,
  selectedItemId,
  strokeScale = 1,
}: FloorPlanDrawingProps): ReactNode {
  const colors = useColors();
  const wallWidth = geometry.wallWidth * strokeScale;
  const lineWidth = geometry.lineWidth * strokeScale;
  // Slightly wider than the wall, so that no anti-aliased edge of it remains.
  const gapWidth = wallWidth + lineWidth / 2;
  const dashes = [lineWidth * 3, lineWidth * 2];
  const selectedPieces = geometry.pieces.filter(
    ({ itemId }) => itemId === selectedItemId && itemsById.has(itemId),
  );

  return (
    <Svg width="100%" height="100%" viewBox={geometry.viewBox}>
      <Path d={geometry.floorPath} fill={colors.surfaceWarm} />
      {geometry.pieces.map(({ itemId, path }, index) => {
        const item = itemsById.get(itemId);
        if (!item) return null;

        const includedFill = itemId === selectedItemId ? colors.accent : colors.pieceFill;
        return (
          <Path
            key={index}
            d={path}
            fill={item.included ? includedFill : 'none'}
            stroke={item.included ? colors.pieceStroke : colors.borderStrong}
            strokeWidth={lineWidth}
            strokeDasharray={item.included ? undefined : dashes}
          />
        );
      })}
      <Path
        d={geometry.wallPath}
        stroke={colors.icon}
        strokeWidth={wallWidth}
        strokeLinecap="square"
      />
      <Path d={geometry.doorPath} stroke={colors.surfaceWarm} strokeWidth={gapWidth} />
      <Path d={geometry.doorPath} stroke={colors.borderStrong} strokeWidth={lineWidth / 2} />
      <Path d={geometry.windowPath} stroke={colors.infoFill} strokeWidth={wallWidth - lineWidth} />
      <Path d={geometry.windowPath} stroke={colors.info} strokeWidth={lineWidth / 2} />
      {selectedPieces.map(({ itemId, path }, index) => (
        <Path
          key={index}
          d={path}
          fill="none"
          stroke={colors.text}
          strokeWidth={lineWidth * 1.6}
          strokeDasharray={itemsById.get(itemId)?.included ? undefined : dashes}
        />
      ))}
    </Svg>
  );
}
