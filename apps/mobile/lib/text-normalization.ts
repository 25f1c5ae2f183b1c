const ARABIC_INDIC_ZERO = 0x0660;
const EXTENDED_ARABIC_INDIC_ZERO = 0x06f0;

const LETTER_FOLDS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ł: 'l',
  đ: 'd',
  ς: 'σ',
  ي: 'ی',
  ك: 'ک',
};

/** Replaces Arabic and Persian digits and separators with their ASCII forms. */
export function normalizeDigits(text: string): string {
  return text
    .replace(/[٠-٩]/g, (digit) => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
    .replace(/[۰-۹]/g, (digit) => String(digit.charCodeAt(0) - EXTENDED_ARABIC_INDIC_ZERO))
    .replace(/٫/g, '.')
    .replace(/٬/g, '');
}

/** Folds case, diacritics and digit script, independently of the interface language. */
export function normalizeForSearch(text: string): string {
  return normalizeDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[ıßłđςيك]/g, (letter) => LETTER_FOLDS[letter] ?? letter)
    .trim();
}
