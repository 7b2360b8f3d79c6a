export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const GUTTER = spacing.xl;

export const radius = { box: 12, card: 24, sheet: 32, pill: 999 } as const;

export const sizes = { button: 54, input: 52, iconBox: 44, touchTarget: 48, header: 56 } as const;

export const shadows = {
  card: { boxShadow: '0 4px 12px rgba(17, 24, 39, 0.06)' },
  floating: { boxShadow: '0 12px 24px rgba(17, 24, 39, 0.12)' },
} as const;
