import type {TextStyle} from 'react-native';

/**
 * Each name is both the file name, which Android resolves, and the PostScript
 * name, which iOS resolves. A `fontWeight` would make Android use Roboto.
 */
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
  clock: 'BarlowCondensed-Bold',
} as const;

export const typography = {
  hero: {fontFamily: fonts.semiBold, fontSize: 28, lineHeight: 38},
  action: {fontFamily: fonts.bold, fontSize: 30, lineHeight: 40},
  title: {fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 28},
  heading: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24},
  label: {fontFamily: fonts.medium, fontSize: 16, lineHeight: 24},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 22},
  subheading: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 20},
  badge: {fontFamily: fonts.medium, fontSize: 12, lineHeight: 18},
  numeral: {
    fontFamily: fonts.clock,
    fontSize: 24,
    lineHeight: 29,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
