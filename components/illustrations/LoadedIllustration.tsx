import type { ReactNode } from 'react';
import { Circle, Path, Polygon } from 'react-native-svg';

import { useColors } from '@/components/theme';

import { Block } from './Block';
import { IllustrationFrame, type IllustrationProps } from './IllustrationFrame';
import { projectPolygon } from './isometric';

// prettier-ignore
const FLOOR = projectPolygon([[0, 0, 0], [120, 0, 0], [120, 120, 0], [0, 120, 0]]);

/** Stacked boxes with a check mark, for completed states. */
export function LoadedIllustration({ width }: IllustrationProps): ReactNode {
  const colors = useColors();

  return (
    <IllustrationFrame width={width}>
      <Polygon points={FLOOR} fill={colors.successFill} />
      <Block origin={[20, 20, 0]} size={[80, 80, 6]} material="wood" />
      <Block origin={[23, 23, 6]} size={[36, 36, 32]} material="carton" />
      <Block origin={[25, 25, 39]} size={[32, 32, 28]} material="carton" />
      <Block origin={[62, 23, 6]} size={[35, 36, 32]} material="carton" />
      <Block origin={[23, 62, 6]} size={[36, 35, 32]} material="fabric" />
      <Block origin={[66, 66, 6]} size={[28, 28, 22]} material="carton" />
      <Circle cx={58} cy={-36} r={24} fill={colors.success} />
      <Path
        d="M47 -36l8 8l14 -16"
        fill="none"
        stroke={colors.onSuccess}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </IllustrationFrame>
  );
}
