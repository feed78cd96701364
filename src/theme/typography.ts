/** One family per weight: Android ignores `fontWeight` for a font loaded at run time. */
export const fontFamilies = {
  medium: 'Vazirmatn-Medium',
  bold: 'Vazirmatn-Bold',
  extraBold: 'Vazirmatn-ExtraBold',
} as const;

export const textStyles = {
  formAmount: { fontFamily: fontFamilies.extraBold, fontSize: 44, lineHeight: 60 },
  mainAmount: { fontFamily: fontFamilies.extraBold, fontSize: 38, lineHeight: 52 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 24, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 28 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 24 },
  bodyBold: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 24 },
  label: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof textStyles;

/** The size at which system text scaling stops. Body text passes 200% before it, and a title's words still fit. */
export const MAX_SCALED_FONT_SIZE = 36;

/** Returns the scale at which text of `variant` reaches `maxFontSize`. It never shrinks the text. */
export function getFontScaleLimit(variant: TextVariant, maxFontSize = MAX_SCALED_FONT_SIZE): number {
  return Math.max(1, maxFontSize / textStyles[variant].fontSize);
}
