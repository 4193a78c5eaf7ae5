import type { ReactNode } from 'react';
import { Polygon, Polyline } from 'react-native-svg';

import { BLOCK_COLORS, useColors } from '@/components/theme';

import { Block } from './Block';
import { IllustrationFrame, type IllustrationProps } from './IllustrationFrame';
import { projectPolygon } from './isometric';

// prettier-ignore
const SHAPES = {
  leftWall: projectPolygon([[0, 0, 0], [0, 120, 0], [0, 120, 74], [0, 0, 74]]),
  rightWall: projectPolygon([[0, 0, 0], [120, 0, 0], [120, 0, 74], [0, 0, 74]]),
  wallEdge: projectPolygon([[0, 120, 0], [0, 120, 74], [0, 0, 74], [120, 0, 74], [120, 0, 0]]),
  floor: projectPolygon([[0, 0, 0], [120, 0, 0], [120, 120, 0], [0, 120, 0]]),
  window: projectPolygon([[20, 0, 30], [54, 0, 30], [54, 0, 60], [20, 0, 60]]),
};

/** A furnished room with three boxes, for empty states. */
export function RoomIllustration({ width }: IllustrationProps): ReactNode {
  const colors = useColors();
  const wallColor = BLOCK_COLORS.wood.top;

  return (
    <IllustrationFrame width={width}>
      <Polygon points={SHAPES.leftWall} fill={wallColor} opacity={0.12} />
      <Polygon points={SHAPES.rightWall} fill={wallColor} opacity={0.22} />
      <Polygon points={SHAPES.floor} fill={colors.warningFill} />
      <Polygon
        points={SHAPES.window}
        fill={colors.infoFill}
        stroke={colors.surface}
        strokeWidth={2}
      />
      <Polyline
        points={SHAPES.wallEdge}
        fill="none"
        stroke={wallColor}
        strokeOpacity={0.45}
        strokeWidth={3}
        strokeLinejoin="round"
      />

      <Block origin={[4, 28, 0]} size={[9, 74, 36]} material="fabric" />
      <Block origin={[13, 28, 0]} size={[24, 8, 24]} material="fabric" />
      <Block origin={[13, 36, 0]} size={[24, 58, 14]} material="fabric" />
      <Block origin={[13, 94, 0]} size={[24, 8, 24]} material="fabric" />
      <Block origin={[72, 3, 0]} size={[38, 20, 62]} material="wood" />
      <Block origin={[80, 52, 0]} size={[24, 24, 22]} material="carton" />
      <Block origin={[60, 82, 0]} size={[20, 20, 17]} material="carton" />
      <Block origin={[92, 88, 0]} size={[15, 15, 13]} material="carton" />
    </IllustrationFrame>
  );
}
