export type { Tint } from './colors';
export { createStyles } from './createStyles';
export { GUTTER, radius, sizes, spacing } from './layout';
export { paperThemes, useColor, useTheme } from './theme';
export type { ColorName, Theme } from './theme';
export { fontAssets, fonts, typography } from './typography';
export type { TextVariant } from './typography';
