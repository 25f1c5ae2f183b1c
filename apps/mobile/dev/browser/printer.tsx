import type { Printer } from '@/lib/device';

export const browserPrinter: Printer = {};

export function PrinterOverlay(): null {
  return null;
}
