import type { ViewStyle } from 'react-native';
import { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from './scales';

/**
 * Returns the style that makes an `Animated.View` ease changes of `property`. Unlike entering
 * animations, Reanimated's CSS transitions do not follow the reduced motion setting by themselves.
 */
export function useTransitionStyle(property: keyof ViewStyle): CSSTransitionProperties<ViewStyle> {
  return {
    transitionProperty: property,
    transitionDuration: useReducedMotion() ? 0 : TRANSITION_DURATION_MS,
    transitionTimingFunction: 'ease-out',
  };
}
