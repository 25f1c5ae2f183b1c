import type { AppLock } from '../app-lock.types';

export const phoneAppLock: AppLock = {};
