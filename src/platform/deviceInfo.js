import {
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';

export const deviceInfo = {
  getDetails: async () => ({
    appVersion: getVersion(),
    systemName: getSystemName(),
    systemVersion: getSystemVersion(),
    model: getModel(),
  }),
};
