import { normalizeDigits } from './text-normalization';

export const SHARE_CODE_LENGTH = 8;

/** Reduces a typed or pasted invite or import code to its letters and digits, in upper case. */
export function normalizeShareCode(text: string): string {
  return normalizeDigits(text)
    .toUpperCase()
    .replace(/İ/g, 'I')
    .replace(/[^0-9A-Z]/g, '');
}
