import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer } from '../printer.types';
import { phoneFiles } from './files';

/** A4 in points. iOS reads `margins`; Android reads the document's `@page` rule instead. */
const PAGE_LAYOUT = {
  width: 595,
  height: 842,
  margins: { top: 45, right: 45, bottom: 45, left: 45 },
};

/** iOS rejects with this code when the user closes the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const phonePrinter: Printer = {
  async readFont(fontAsset) {
    const { localUri, name } = await Asset.fromModule(fontAsset).downloadAsync();
    if (!localUri) throw new Error(`Font asset ${name} has no localUri`);
    return new File(localUri).bytes();
  },
  async sharePdf(html, fileName) {
    // Without `textZoom`, Android applies the system's font scale to the page.
    const { uri } = await printToFileAsync({ html, ...PAGE_LAYOUT, textZoom: 100 });
    const bytes = await phoneFiles.takeFile(uri);
    await phoneFiles.shareFile({ mediaType: 'application/pdf', bytes }, fileName);
  },
  async print(html) {
    try {
      await printAsync({ html, ...PAGE_LAYOUT });
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },
};
