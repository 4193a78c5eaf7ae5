import { Dimensions } from 'react-native';

/**
 * react-native-web always reports a `fontScale` of 1. The large-text screenshots set
 * `window.previewFontScale`, so that layouts which depend on the scale adapt as on a phone.
 */
export function reportFontScale(): void {
  const fontScale: unknown = Reflect.get(window, 'previewFontScale');
  if (typeof fontScale !== 'number') return;

  const overrideFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  overrideFontScale();
  Dimensions.addEventListener('change', overrideFontScale);
}
