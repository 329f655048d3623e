import type {TextStyle} from 'react-native';

export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;
export type Spacing = keyof typeof spacing;

export const radii = {sm: 8, md: 12, lg: 16, xl: 24, pill: 999} as const;
export type Radius = keyof typeof radii;

export const sizes = {
  touchTarget: 44,
  control: 52,
  chip: 36,
  pill: 24,
  largePill: 28,
  fab: 56,
} as const;

export const typography = {
  display: {fontSize: 34, lineHeight: 40, fontWeight: '800', letterSpacing: -1},
  title1: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '800',
    letterSpacing: -0.7,
  },
  title2: {
    fontSize: 22,
    lineHeight: 28,
    fontWeight: '800',
    letterSpacing: -0.5,
  },
  headline: {
    fontSize: 17,
    lineHeight: 22,
    fontWeight: '700',
    letterSpacing: -0.25,
  },
  strong: {
    fontSize: 15,
    lineHeight: 20,
    fontWeight: '600',
    letterSpacing: -0.1,
  },
  body: {fontSize: 15, lineHeight: 22, fontWeight: '400', letterSpacing: -0.1},
  label: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  footnote: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  micro: {fontSize: 11, lineHeight: 14, fontWeight: '700'},
  overline: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
