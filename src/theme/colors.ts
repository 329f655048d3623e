export type ColorScheme = 'dark' | 'light';

/** Tints are 14% of their colour. */
const sharedColors = {
  accent: '#2ECC71',
  onAccent: '#0B1F14',
  warningFill: '#F1C40F',
  accentTint: '#2ECC7124',
  textSelection: '#2ECC7155',
  warningTint: '#F1C40F24',
  dangerTint: '#FF6B6B1A',
  onAvatar: '#121212',
  onPoster: '#FFFFFF',
  onPosterMuted: '#FFFFFFD9',
  onPosterTint: '#FFFFFF29',
  scrim: '#0000008C',
  switchTrack: '#7D8590',
  transparent: 'transparent',
};

const darkColors = {
  ...sharedColors,
  background: '#121212',
  surface: '#1E1E1E',
  input: '#252525',
  bubble: '#252525',
  border: '#333333',
  text: '#E8E8E8',
  muted: '#A0A0A0',
  accentText: '#2ECC71',
  warning: '#F1C40F',
  danger: '#FF6B6B',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  ...sharedColors,
  background: '#F6F8FA',
  surface: '#FFFFFF',
  input: '#F0F2F5',
  bubble: '#E8EBEF',
  border: '#E1E4E8',
  text: '#1B1F23',
  muted: '#5F6873',
  accentText: '#13773D',
  warning: '#8A6100',
  danger: '#C62F3E',
};

export const COLORS: Record<ColorScheme, Colors> = {
  dark: darkColors,
  light: lightColors,
};

/** Foreground and background pairs for pills, tiles, banners and buttons. */
export const TONES = {
  solid: {foreground: 'onAccent', background: 'accent'},
  accent: {foreground: 'accentText', background: 'accentTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
  danger: {foreground: 'danger', background: 'dangerTint'},
  neutral: {foreground: 'text', background: 'input'},
  muted: {foreground: 'muted', background: 'input'},
  plain: {foreground: 'text', background: 'transparent'},
  inverse: {foreground: 'background', background: 'text'},
  scrim: {foreground: 'onPoster', background: 'scrim'},
  poster: {foreground: 'onPoster', background: 'onPosterTint'},
} as const satisfies Record<
  string,
  {foreground: ColorName; background: ColorName}
>;

export type Tone = keyof typeof TONES;
