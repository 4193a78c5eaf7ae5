import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import Svg from 'react-native-svg';

export interface IllustrationProps {
  width?: number;
}

interface IllustrationFrameProps extends IllustrationProps {
  children: ReactNode;
}

const ENTRANCE_DURATION_MS = 400;

/** Leaves a short screen enough height for the text and the buttons below the drawing. */
const MAX_WIDTH_PER_WINDOW_HEIGHT = 0.28;

/** Fades in a drawing on a floor of 120 × 120 units with its far corner at the origin. */
export function IllustrationFrame({ width = 230, children }: IllustrationFrameProps): ReactNode {
  const fittedWidth = Math.min(width, useWindowDimensions().height * MAX_WIDTH_PER_WINDOW_HEIGHT);

  return (
    <Animated.View aria-hidden entering={FadeIn.duration(ENTRANCE_DURATION_MS)}>
      <Svg width={fittedWidth} height={fittedWidth * 0.92} viewBox="-110 -78 220 202">
        {children}
      </Svg>
    </Animated.View>
  );
}
