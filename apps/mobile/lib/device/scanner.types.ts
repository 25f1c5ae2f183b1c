export type Scanner = Record<string, never>;
