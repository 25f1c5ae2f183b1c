export const GUTTER = 20;
export const MIN_TARGET_SIZE = 44;
export const RADII = { tile: 14, control: 16, card: 22, hero: 24, sheet: 28, full: 999 } as const;
export const CARD_SHADOW = '0 2px 8px rgba(15, 23, 42, 0.05)';
export const TAB_BAR_SHADOW = '0 -6px 20px rgba(10, 47, 184, 0.08)';
