import type { Scanner } from '../scanner.types';

export const phoneScanner: Scanner = {};
