export * from './colors';
export * from './createStyles';
export * from './scales';
export * from './tones';
export * from './typography';
export * from './useColors';
export { useTransitionStyle } from './useTransitionStyle';
export { useIsNarrow } from './useIsNarrow';
