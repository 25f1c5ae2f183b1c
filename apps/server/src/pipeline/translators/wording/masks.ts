const MASK_SEQUENCE = /\[[A-Z_]{2,}\](?: ?\[[A-Z_]{2,}\])*/g;

export function hasMask(text: string): boolean {
  return text.search(MASK_SEQUENCE) !== -1;
}

/** Shows redaction masks such as `[NAME]` as an omission, which needs no translation. */
export function replaceMasks(text: string): string {
  return text.replace(MASK_SEQUENCE, '[…]');
}
