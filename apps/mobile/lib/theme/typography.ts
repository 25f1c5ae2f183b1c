export type FontWeight = 400 | 500 | 600 | 700 | 800;

interface TypeStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing: number;
}

export const TYPE_STYLES = {
  display: { fontSize: 48, lineHeight: 56, weight: 800, letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 34, weight: 800, letterSpacing: -0.7 },
  headline: { fontSize: 23, lineHeight: 29, weight: 800, letterSpacing: -0.5 },
  section: { fontSize: 20, lineHeight: 26, weight: 700, letterSpacing: -0.3 },
  header: { fontSize: 17, lineHeight: 22, weight: 700, letterSpacing: -0.1 },
  reading: { fontSize: 17, lineHeight: 26, weight: 400, letterSpacing: 0 },
  rowTitle: { fontSize: 16, lineHeight: 21, weight: 700, letterSpacing: -0.1 },
  body: { fontSize: 15, lineHeight: 21, weight: 500, letterSpacing: 0 },
  label: { fontSize: 14, lineHeight: 19, weight: 600, letterSpacing: 0 },
  caption: { fontSize: 13, lineHeight: 18, weight: 500, letterSpacing: 0 },
  overline: { fontSize: 11, lineHeight: 15, weight: 700, letterSpacing: 0.8 },
  tab: { fontSize: 11, lineHeight: 14, weight: 700, letterSpacing: 0 },
} as const satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_STYLES;

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 34;
const MIN_HEADING_SCALE = 1.2;

/** Body text doubles. As on iOS and Android 14, text that is large already grows less. */
export function getMaxFontScale(variant: TextVariant): number {
  const scale = MAX_SCALED_FONT_SIZE / TYPE_STYLES[variant].fontSize;
  return Math.min(MAX_FONT_SCALE, Math.max(MIN_HEADING_SCALE, scale));
}

/** Returns a key of `FONT_ASSETS`. */
export function getFontFamily(weight: FontWeight, isArabicScript: boolean): string {
  return `${isArabicScript ? 'Vazirmatn' : 'Inter'}_${weight}`;
}
