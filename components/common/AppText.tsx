import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  MAX_FONT_SCALE,
  TEXT_STYLES,
  useColors,
  type ColorName,
  type TextVariant,
} from '@/components/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives all digits one width, so that amounts line up and a changing number keeps its width. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isNumeric,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        isNumeric && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
