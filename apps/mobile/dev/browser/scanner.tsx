import type { Scanner } from '@/lib/device';

export const browserScanner: Scanner = {};
