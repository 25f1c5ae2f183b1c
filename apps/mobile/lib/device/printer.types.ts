/** Each `html` is a complete document that loads nothing from outside itself. */
export interface Printer {
  /** Returns the bytes of a value of `FONT_ASSETS`. */
  readFont(fontAsset: number): Promise<Uint8Array>;
  /** Renders `html` as an A4 PDF and opens the share sheet. */
  sharePdf(html: string, fileName: string): Promise<void>;
  /** Opens the print dialog. Also resolves when the user cancels it. */
  print(html: string): Promise<void>;
}
