import type { Span } from '../entity-extraction/text-matching.js';

export type MaskKind = 'NAME' | 'BIRTH_DATE' | 'ADDRESS' | 'PHONE' | 'EMAIL' | 'ID';

export interface MaskedSpan extends Span {
  kind: MaskKind;
}

/** A source line in the two forms that the rules match against, with equal offsets. */
export interface LineText {
  text: string;
  foldedText: string;
}
