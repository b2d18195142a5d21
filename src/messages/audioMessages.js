export const ROUTE_DESCRIPTIONS = {
  speaker: {label: 'Speaker', icon: 'volume-high'},
  earpiece: {label: 'Earpiece', icon: 'phone-in-talk'},
  bluetooth: {label: 'Bluetooth', icon: 'bluetooth-audio'},
  wired: {label: 'Headset', icon: 'headset'},
};

export const CODEC_LABELS = {
  BUILTIN: 'Built-in',
  AMBE_USB: 'AMBE USB stick',
  AMBE_SERVER: 'AMBE server',
};
