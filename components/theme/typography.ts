import type { TextStyle } from 'react-native';

export const FONTS = {
  medium: 'Montserrat_500Medium',
  semiBold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
  extraBold: 'Montserrat_800ExtraBold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONTS.extraBold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
