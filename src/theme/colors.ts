const lightColors = {
  background: '#FFFFFF',
  surface: '#F8FAFC',
  border: '#E2E8F0',
  outline: '#7C8AA0',
  text: '#0F172A',
  textMuted: '#475569',
  onAccent: '#FFFFFF',
  primary: '#2563EB',
  primaryTint: '#EAF1FE',
  secondary: '#0F766E',
  secondaryTint: '#CCFBF1',
  success: '#15803D',
  successTint: '#DCFCE7',
  warning: '#B45309',
  warningTint: '#FEF3C7',
  danger: '#C81E1E',
  dangerTint: '#FEE2E2',
  sky: '#E0F2FE',
  sea: '#BAE6FD',
  sand: '#FDF1D6',
  cloud: '#F8FCFF',
  highlight: '#FACC15',
  /** Text on `sky`, `sea`, `sand` and `highlight`, which are light in both themes. */
  ink: '#14213D',
  scrim: '#0F172A73',
};

type ColorToken = keyof typeof lightColors;
export type ThemeColors = Record<ColorToken, string>;

const darkColors: ThemeColors = {
  background: '#0B1120',
  surface: '#172033',
  border: '#334155',
  outline: '#64748B',
  text: '#F1F5F9',
  textMuted: '#A8B5C7',
  onAccent: '#0B1120',
  primary: '#7DB0FF',
  primaryTint: '#1B2F57',
  secondary: '#2DD4BF',
  secondaryTint: '#0F3633',
  success: '#4ADE80',
  successTint: '#12351F',
  warning: '#FBBF24',
  warningTint: '#3B2C0C',
  danger: '#F98A8A',
  dangerTint: '#431A1E',
  sky: '#8FA9CF',
  sea: '#6F8FBF',
  sand: '#B9B4AE',
  cloud: '#D9E2F0',
  highlight: '#FACC15',
  ink: '#14213D',
  scrim: '#000000A6',
};

export const colorsByScheme: Record<'light' | 'dark', ThemeColors> = {
  light: lightColors,
  dark: darkColors,
};

/** Colors of the signaller and the logo. They are the same in both themes. */
export const artworkColors = {
  outline: '#14213D',
  navy: '#1E3A6E',
  blue: '#2563EB',
  white: '#FFFFFF',
  skin: '#E8B088',
  blush: '#E58F78',
  hair: '#5B3A29',
  wood: '#B9824A',
  red: '#E11D2E',
  yellow: '#FACC15',
} as const;
