import Geolocation from '@react-native-community/geolocation';

const CONFIGURATION = {
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // Many network radios have no Google Play services.
  locationProvider: 'android',
};
const POSITION_OPTIONS = {timeout: 15_000, maximumAge: 60_000};

export const location = {
  getPosition() {
    Geolocation.setRNConfiguration(CONFIGURATION);
    return new Promise((resolve, reject) =>
      Geolocation.getCurrentPosition(
        ({coords: {latitude, longitude}}) => resolve({latitude, longitude}),
        ({message}) => reject(new Error(message)),
        POSITION_OPTIONS,
      ),
    );
  },
};
