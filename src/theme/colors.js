const TINT_ALPHA_HEX = '24';
const FAINT_TINT_ALPHA_HEX = '14';

/** Returns the six-digit hex `color` at 14% opacity. */
export const getTint = color => `${color}${TINT_ALPHA_HEX}`;

/** Returns the six-digit hex `color` at 8% opacity. */
export const getFaintTint = color => `${color}${FAINT_TINT_ALPHA_HEX}`;

const sharedColors = {
  accentFill: '#2563eb',
  onAccentFill: '#ffffff',
  transmitFill: '#ff6b35',
  onTransmitFill: '#1c0a02',
  errorFill: '#b91c1c',
  scrim: '#000000a6',
  shadow: '#00000059',
  transparent: 'transparent',
};

export const darkColors = {
  ...sharedColors,
  background: '#09090b',
  surface: '#18181b',
  surfaceRaised: '#27272a',
  border: '#303036',
  text: '#fafafa',
  textSecondary: '#a1a1aa',
  accent: '#60a5fa',
  receive: '#4ade80',
  transmit: '#ff6b35',
  warning: '#fbbf24',
  error: '#f87171',
  networkFamilies: {
    DMR: '#60a5fa',
    M17: '#f472b6',
    AllStar: '#fbbf24',
    EchoLink: '#2dd4bf',
    Fusion: '#a78bfa',
    'D-Star': '#22d3ee',
    P25: '#a3e635',
    IAX: '#a1a1aa',
  },
};

export const lightColors = {
  ...sharedColors,
  background: '#f1f2f4',
  surface: '#ffffff',
  surfaceRaised: '#e9eaee',
  border: '#d9dbe0',
  text: '#18181b',
  textSecondary: '#5b5b66',
  accent: '#1d4ed8',
  receive: '#166534',
  transmit: '#b03809',
  warning: '#92400e',
  error: '#b91c1c',
  networkFamilies: {
    DMR: '#1d4ed8',
    M17: '#b01656',
    AllStar: '#92400e',
    EchoLink: '#0d6660',
    Fusion: '#6d28d9',
    'D-Star': '#0c637b',
    P25: '#3f6212',
    IAX: '#5b5b66',
  },
};
