export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const radii = {control: 12, card: 16, tile: 18, sheet: 24, pill: 999};

export const sizes = {
  touchTarget: 44,
  control: 48,
  formWidth: 440,
  readableWidth: 720,
  wideBreakpoint: 900,
  shortBreakpoint: 700,
  landscapePhoneMinWidth: 560,
  landscapePhoneMaxHeight: 480,
};

/** Centers content and caps it at a readable width. */
export const readableColumn = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: sizes.readableWidth,
};
