import type { Printer } from '../printer.types';

export const phonePrinter: Printer = {};
