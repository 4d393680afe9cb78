/**
 * Android finds a font by file name and iOS by PostScript name, so each file in
 * assets/fonts is named after its PostScript name. Never set `fontWeight` too.
 */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof fonts;

interface TextVariantSpec {
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
  weight: FontWeight;
  /** Large sizes grow less, as they do in both platforms' own type scales. */
  maxScale: number;
}

function defineVariant(
  fontSize: number,
  lineHeight: number,
  weight: FontWeight,
  maxScale = 2
): TextVariantSpec {
  const letterSpacing = fontSize >= 24 ? fontSize * -0.02 : 0;
  return { fontSize, lineHeight, letterSpacing, weight, maxScale };
}

export const textVariants = {
  display: defineVariant(36, 41, 'bold', 1.2),
  title: defineVariant(24, 30, 'bold', 1.4),
  heading: defineVariant(18, 24, 'semibold', 1.6),
  bodyStrong: defineVariant(16, 22, 'semibold'),
  body: defineVariant(16, 22, 'regular'),
  label: defineVariant(14, 20, 'semibold'),
  bodySmall: defineVariant(14, 20, 'regular'),
  caption: defineVariant(12, 16, 'regular'),
};

export type TextVariant = keyof typeof textVariants;
