export * from './metrics';
export * from './palettes';
export * from './theme';
export * from './typography';
