import {Linking, NativeModules} from 'react-native';

export const backgroundPtt = {
  isEnabled: () => NativeModules.OverlinkAccessibility.isPttServiceEnabled(),
  openSettings: () =>
    Linking.sendIntent('android.settings.ACCESSIBILITY_SETTINGS'),
};
