import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '@/components/theme';

const CARGO = { x: 5, y: 5, width: 72, height: 33 };
const WHEEL_CENTRES_X = [24, 94];

/** A truck from the side, loaded from the cab backward to `fillFraction`. */
export function VehicleIllustration({ fillFraction }: { fillFraction: number }): ReactNode {
  const colors = useColors();
  const loadWidth = CARGO.width * fillFraction;

  return (
    <Svg aria-hidden width={104} height={54} viewBox="0 0 112 58">
      <Rect
        x={1}
        y={1}
        width={80}
        height={41}
        rx={6}
        fill={colors.surfaceMuted}
        stroke={colors.icon}
        strokeWidth={2}
      />
      <Rect
        {...CARGO}
        x={CARGO.x + CARGO.width - loadWidth}
        width={loadWidth}
        rx={3}
        fill={colors.accent}
      />
      <Path d="M84 12h13l14 15v16h-27z" fill={colors.icon} />
      <Path d="M89 17h6l9 10h-15z" fill={colors.infoFill} />
      {WHEEL_CENTRES_X.map((centreX) => (
        <Circle
          key={centreX}
          cx={centreX}
          cy={47}
          r={9}
          fill={colors.text}
          stroke={colors.surface}
          strokeWidth={3}
        />
      ))}
    </Svg>
  );
}
