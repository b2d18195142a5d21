export const ICONS_BY_TONE = {
  accent: 'information-outline',
  receive: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};
