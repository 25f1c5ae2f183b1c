import { Asset } from 'expo-asset';
import { useRef, type ReactElement } from 'react';
import { create } from 'zustand';

import type { Printer } from '@/lib/device';

interface OpenDocument {
  /** Names the system dialog that a phone would show. */
  dialogTitle: string;
  html: string;
}

const useOpenDocument = create<{ openDocument: OpenDocument | null }>(() => ({
  openDocument: null,
}));

function setOpenDocument(openDocument: OpenDocument | null): void {
  useOpenDocument.setState({ openDocument });
}

export const browserPrinter: Printer = {
  readFont: async (fontAsset) =>
    new Uint8Array(await (await fetch(Asset.fromModule(fontAsset).uri)).arrayBuffer()),
  sharePdf: async (html, fileName) =>
    setOpenDocument({ dialogTitle: `Share sheet: ${fileName}`, html }),
  print: async (html) => setOpenDocument({ dialogTitle: 'Print dialog', html }),
};

/** Shows the document in place of the phone's share sheet and print dialog. */
export function PrinterOverlay(): ReactElement | null {
  const { openDocument } = useOpenDocument();
  const frameRef = useRef<HTMLIFrameElement>(null);
  if (!openDocument) return null;
  return (
    <div
      role="dialog"
      aria-label={openDocument.dialogTitle}
      dir="ltr"
      style={{
        position: 'fixed',
        inset: 0,
        display: 'grid',
        gridTemplateRows: 'auto 1fr',
        background: 'Canvas',
        font: '14px sans-serif',
      }}
    >
      <div style={{ display: 'flex', alignItems: 'center', gap: 8, padding: 12 }}>
        <strong style={{ flex: 1 }}>{openDocument.dialogTitle}</strong>
        <button onClick={() => frameRef.current?.contentWindow?.print()}>Print or save</button>
        <button onClick={() => setOpenDocument(null)}>Close document</button>
      </div>
      <iframe
        ref={frameRef}
        title="Document"
        sandbox="allow-same-origin allow-modals"
        srcDoc={openDocument.html}
        style={{ width: '100%', height: '100%', border: 0 }}
      />
    </div>
  );
}
