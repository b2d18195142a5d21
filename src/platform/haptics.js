import HapticFeedback from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  press: 'impactMedium',
  release: 'impactLight',
  warning: 'notificationWarning',
  error: 'notificationError',
};

export const haptics = {
  trigger: name =>
    HapticFeedback.trigger(FEEDBACK_TYPES[name], {enableVibrateFallback: true}),
};
