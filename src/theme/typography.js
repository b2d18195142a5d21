export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'JetBrainsMono-Regular',
  monoBold: 'JetBrainsMono-Bold',
};

const createTextStyle = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typography = {
  display: createTextStyle(fonts.bold, 32, 38),
  title: createTextStyle(fonts.bold, 22, 28),
  subtitle: createTextStyle(fonts.semibold, 20, 26),
  heading: createTextStyle(fonts.semibold, 17, 22),
  body: createTextStyle(fonts.regular, 15, 20),
  bodyStrong: createTextStyle(fonts.semibold, 15, 20),
  secondary: createTextStyle(fonts.regular, 13, 18),
  secondaryStrong: createTextStyle(fonts.semibold, 13, 18),
  sectionLabel: {
    ...createTextStyle(fonts.semibold, 12, 16),
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  caption: createTextStyle(fonts.medium, 11, 14),
  captionStrong: createTextStyle(fonts.semibold, 11, 14),
  monoDisplay: createTextStyle(fonts.monoBold, 36, 42),
  monoTimer: createTextStyle(fonts.monoBold, 26, 32),
  monoTitle: createTextStyle(fonts.monoBold, 20, 26),
  monoBody: createTextStyle(fonts.monoBold, 16, 20),
  monoSmallStrong: createTextStyle(fonts.monoBold, 13, 18),
  monoSmall: createTextStyle(fonts.mono, 13, 18),
};

/** Font scale limit for text inside a control whose size is fixed. */
export const FIXED_SIZE_FONT_SCALE = 1.25;
