import type { TextStyle } from 'react-native';

// Each weight is its own family, because Android does not select a custom font by `fontWeight`.
export const FONT_FAMILY = {
  regular: 'Montserrat_400Regular',
  medium: 'Montserrat_500Medium',
  semibold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
} as const;

export const MAX_FONT_SCALE = 2;

export const TEXT_STYLES = {
  amountInput: { fontFamily: FONT_FAMILY.bold, fontSize: 40, lineHeight: 52 },
  lead: { fontFamily: FONT_FAMILY.bold, fontSize: 30, lineHeight: 38 },
  headline: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 30 },
  title: { fontFamily: FONT_FAMILY.semibold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: FONT_FAMILY.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: FONT_FAMILY.regular, fontSize: 16 },
  strong: { fontFamily: FONT_FAMILY.semibold, fontSize: 14, lineHeight: 20 },
  medium: { fontFamily: FONT_FAMILY.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: FONT_FAMILY.semibold, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: FONT_FAMILY.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;
export type TextStyleToken = keyof typeof TEXT_STYLES;
