import type { ReactNode } from 'react';
import { G, Polygon } from 'react-native-svg';

import { BLOCK_COLORS } from '@/components/theme';

import { projectPolygon, type Point3d } from './isometric';

interface BlockProps {
  origin: Point3d;
  size: Point3d;
  material: keyof typeof BLOCK_COLORS;
}

/** An isometric cuboid. Draw distant blocks first. */
export function Block({ origin: [x, y, z], size, material }: BlockProps): ReactNode {
  const [farX, farY, topZ] = [x + size[0], y + size[1], z + size[2]];
  const nearTop: Point3d = [farX, farY, topZ];
  const nearBottom: Point3d = [farX, farY, z];
  const leftTop: Point3d = [x, farY, topZ];
  const rightTop: Point3d = [farX, y, topZ];
  const { top, left, right } = BLOCK_COLORS[material];

  return (
    <G>
      <Polygon fill={left} points={projectPolygon([leftTop, nearTop, nearBottom, [x, farY, z]])} />
      <Polygon
        fill={right}
        points={projectPolygon([nearTop, rightTop, [farX, y, z], nearBottom])}
      />
      <Polygon fill={top} points={projectPolygon([[x, y, topZ], rightTop, nearTop, leftTop])} />
    </G>
  );
}
