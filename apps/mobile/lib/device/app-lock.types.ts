export type AppLock = Record<string, never>;
