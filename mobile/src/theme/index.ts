export type { Tint } from './colors';
export { createStyles } from './createStyles';
export { GUTTER, radius, sizes, spacing } from './layout';
export { paperThemes, useColor, useTheme } from './theme';
export type { ColorName, Theme } from './theme';
export {
  fontAssets,
  fonts,
  MAX_CONTROL_FONT_SCALE,
  MAX_FONT_SCALES,
  typography,
} from './typography';
export type { TextVariant } from './typography';
