import type { AppLock } from '@/lib/device';

export const browserAppLock: AppLock = {};
