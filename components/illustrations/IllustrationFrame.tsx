import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import Svg from 'react-native-svg';

export interface IllustrationProps {
  width?: number;
}

interface IllustrationFrameProps extends IllustrationProps {
  children: ReactNode;
}

const ENTRANCE_DURATION_MS = 400;

/** Fades in a drawing on a floor of 120 × 120 units with its far corner at the origin. */
export function IllustrationFrame({ width = 230, children }: IllustrationFrameProps): ReactNode {
  return (
    <Animated.View aria-hidden entering={FadeIn.duration(ENTRANCE_DURATION_MS)}>
      <Svg width={width} height={width * 0.92} viewBox="-110 -78 220 202">
        {children}
      </Svg>
    </Animated.View>
  );
}
