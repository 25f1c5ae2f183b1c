import { normalizeDigits } from '@/lib/text-normalization';

export const PZN_LENGTH = 8;

/** Weights the first seven digits 1 to 7; the sum modulo 11 must be the eighth digit. */
export function isValidPzn(pzn: string): boolean {
  if (!/^\d{8}$/.test(pzn) || Number(pzn) === 0) return false;
  const sum = [...pzn.slice(0, 7)].reduce(
    (total, digit, index) => total + Number(digit) * (index + 1),
    0,
  );
  return sum % 11 === Number(pzn[7]);
}

/** Reads a PZN of 7 or 8 digits as printed, typed or encoded in Code 39. Returns 8 digits. */
export function parsePzn(text: string): string | null {
  const compactText = normalizeDigits(text).replace(/[\s\u200e\u200f]/g, '');
  const digits = /^\*?(?:PZN)?[-–:]?(\d{7,8})\*?$/i.exec(compactText)?.[1];
  const pzn = digits?.padStart(PZN_LENGTH, '0');
  return pzn && isValidPzn(pzn) ? pzn : null;
}
