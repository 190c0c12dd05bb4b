export type { ColorName } from './colors';
export { createStyles } from './createStyles';
export { themes, type Theme } from './themes';
export type { TextVariant } from './typography';
export { useTheme } from './useTheme';
