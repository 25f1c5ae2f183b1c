import { isolateLeftToRight } from '@/lib/i18n';

const LATIN_LABEL_WITH_TRAILING_SYMBOL_PATTERN = /^[A-Za-z].*[%.)]$/;

/** Right-to-left text would move the last character of `Xylometazolin 0,1 %` to its front. */
export function isolateLabel(label: string): string {
  return LATIN_LABEL_WITH_TRAILING_SYMBOL_PATTERN.test(label) ? isolateLeftToRight(label) : label;
}
