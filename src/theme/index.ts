export * from './categories';
export * from './colors';
export * from './icons';
export * from './layout';
export * from './typography';
export * from './useTheme';
