export * from './font-assets';
export * from './metrics';
export * from './palettes';
export * from './typography';
export * from './use-text-scale';
export * from './use-theme';
