import type { CSSVariablesResolver, MantineColorsTuple } from '@mantine/core';

export type Tint = 'blue' | 'green' | 'amber' | 'red' | 'violet' | 'gray';

/** Shade 1 is the light tint's fill, shade 6 the filled colour and shade 9 the light tint's text. */
// prettier-ignore
export const palette: Record<Tint | 'dark', MantineColorsTuple> = {
  blue: ['#F3F6FF', '#EAEFFE', '#D5DFFD', '#B4C6FC', '#93ACFA', '#5C80F5', '#2D5AF0', '#254DD4', '#2146C1', '#1E40AF'],
  green: ['#F0FBF6', '#DFF6EC', '#BFEDD9', '#8FE0BD', '#5ED3A2', '#10A674', '#047857', '#056B4E', '#06654A', '#065F46'],
  amber: ['#FFFBEB', '#FEF3C7', '#FDE68A', '#FCD97D', '#FBBF24', '#D97706', '#B45309', '#A64B0B', '#9C460D', '#92400E'],
  red: ['#FEF4F5', '#FCE8EB', '#F9D0D7', '#F8B4BF', '#F58D9E', '#E04A63', '#C41E3A', '#B41A35', '#AB1832', '#A3162F'],
  violet: ['#F8F5FF', '#F0EAFE', '#E0D4FD', '#CFBCFC', '#B79CFA', '#8B5CF6', '#7C3AED', '#6D28D9', '#6425C8', '#5B21B6'],
  gray: ['#F9FAFB', '#F3F4F6', '#ECEEF1', '#E5E7EB', '#D1D5DB', '#9CA3AF', '#5B6472', '#4B5563', '#414B5A', '#374151'],
  dark: ['#F3F4F6', '#CBD2DE', '#A3ADBF', '#8B97AC', '#2E3B54', '#25314A', '#1B263B', '#151E30', '#101828', '#0B1220'],
};

const DARK_TINT_FILLS: Record<Tint, string> = {
  blue: '#1C2C5E',
  green: '#0F3A31',
  amber: '#3F2F10',
  red: '#481A27',
  violet: '#32235C',
  gray: '#25314A',
};

const darkTintVariables = Object.fromEntries(
  Object.entries(DARK_TINT_FILLS).flatMap(([tint, fill]) => [
    [`--mantine-color-${tint}-light`, fill],
    [`--mantine-color-${tint}-light-color`, `var(--mantine-color-${tint}-3)`],
  ]),
);

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: { '--qapha-brand-gradient': 'linear-gradient(135deg, #2D5AF0, #1E40AF)' },
  light: {
    '--qapha-background': palette.gray[0],
    '--qapha-border': palette.gray[3],
    '--qapha-selected': palette.blue[0],
    '--qapha-sidebar': '#111827',
    '--mantine-color-anchor': palette.blue[9],
    '--mantine-color-placeholder': '#6B7280',
  },
  dark: {
    '--qapha-background': palette.dark[9],
    '--qapha-border': palette.dark[5],
    '--qapha-selected': '#192547',
    '--qapha-sidebar': '#070C17',
    '--mantine-color-error': palette.red[4],
    ...darkTintVariables,
  },
});
