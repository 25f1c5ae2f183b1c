import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { LANGUAGES, useContentLanguage, type LanguageCode } from '@/lib/i18n';
import {
  getFontFamily,
  getMaxFontScale,
  TYPE_STYLES,
  usePalette,
  type FontWeight,
  type Palette,
  type TextVariant,
  type Tone,
} from '@/lib/theme';

/** Arabic letters differ by dots, which small sizes blur. */
const ARABIC_FONT_SIZES: Partial<Record<TextVariant, number>> = {
  tab: 12,
  overline: 13,
  caption: 14,
};
const ARABIC_LINE_HEIGHT_FACTOR = 1.18;

export type ContentColor = 'text' | 'secondary' | 'onPrimary' | Tone;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ContentColor;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Selects the font and direction. Defaults to the language of the surrounding content. */
  language?: LanguageCode;
}

export function getContentColor(palette: Palette, color: ContentColor): string {
  if (color === 'text' || color === 'onPrimary') return palette[color];
  return color === 'secondary' ? palette.secondaryText : palette.tones[color].foreground;
}

export function getTypeStyle(
  variant: TextVariant,
  language: LanguageCode,
  weight?: FontWeight,
): TextStyle {
  const typeStyle = TYPE_STYLES[variant];
  const { direction } = LANGUAGES[language];
  const isArabicScript = direction === 'rtl';
  const fontSize = (isArabicScript && ARABIC_FONT_SIZES[variant]) || typeStyle.fontSize;
  const lineHeight = (typeStyle.lineHeight * fontSize) / typeStyle.fontSize;
  return {
    fontFamily: getFontFamily(weight ?? typeStyle.weight, isArabicScript),
    fontSize,
    lineHeight: Math.round(lineHeight * (isArabicScript ? ARABIC_LINE_HEIGHT_FACTOR : 1)),
    letterSpacing: isArabicScript ? 0 : typeStyle.letterSpacing,
    writingDirection: direction,
  };
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  language,
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  const contentLanguage = useContentLanguage();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[
        getTypeStyle(variant, language ?? contentLanguage, weight),
        { color: getContentColor(palette, color), flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

/** A small heading in capitals. Upper-cases by the language's rules, which `textTransform` ignores. */
export function Overline({ children, ...props }: TextProps & { children: string }): ReactElement {
  const contentLanguage = useContentLanguage();
  return (
    <Text variant="overline" color="secondary" {...props}>
      {children.toLocaleUpperCase(props.language ?? contentLanguage)}
    </Text>
  );
}
