import type { TextStyle } from 'react-native';

export const DARK_COLORS = {
  background: '#080E16',
  surface: '#121C28',
  surfaceElevated: '#1C2938',
  outline: '#263547',
  textPrimary: '#F2F7FC',
  textSecondary: '#93A5BA',
  primary: '#5CCFFF',
  onPrimary: '#04202E',
  primaryContainer: '#10304A',
  benchSegment: '#34465C',
  heartRate: '#FF6B81',
  error: '#FF6B81',
  effort: '#FFB84D',
  warning: '#FFB84D',
  success: '#4FDDA0',
  scrim: '#000000A6',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

export const LIGHT_COLORS: Colors = {
  background: '#EDF3F9',
  surface: '#FFFFFF',
  surfaceElevated: '#E4ECF4',
  outline: '#D5E0EB',
  textPrimary: '#0B1726',
  textSecondary: '#52657B',
  primary: '#0069B4',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D7EAFA',
  benchSegment: '#BCCAD9',
  heartRate: '#C32241',
  error: '#C32241',
  effort: '#995500',
  warning: '#995500',
  success: '#09744A',
  scrim: '#0B172680',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 14, card: 20, sheet: 28, pill: 999 } as const;
export const TOUCH_TARGET_SIZE = 48;

export const FONTS = {
  regular: 'Barlow_400Regular',
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  condensed: 'BarlowCondensed_600SemiBold',
} as const;

const NUMERAL: TextStyle = { fontFamily: FONTS.condensed, fontVariant: ['tabular-nums'] };

/** Android clips a descender unless lineHeight is at least 1.2 × fontSize. Numerals have none. */
export const TYPOGRAPHY = {
  numeralLarge: { ...NUMERAL, fontSize: 80, lineHeight: 84 },
  numeralMedium: { ...NUMERAL, fontSize: 48, lineHeight: 52 },
  numeral: { ...NUMERAL, fontSize: 28, lineHeight: 32 },
  numeralSmall: { ...NUMERAL, fontSize: 20, lineHeight: 24 },
  display: { fontFamily: FONTS.condensed, fontSize: 48, lineHeight: 58 },
  heading: { fontFamily: FONTS.condensed, fontSize: 36, lineHeight: 44 },
  headline: { fontFamily: FONTS.semiBold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
