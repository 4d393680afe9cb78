import Geolocation from 'react-native-geolocation-service';
import type { LocationService } from '../types';

const TIMEOUT_MILLISECONDS = 10_000;
const MAXIMUM_FIX_AGE_MILLISECONDS = 10 * 60_000;

export const location: LocationService = {
  getCoordinates: () =>
    new Promise((resolve) => {
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ latitude: coords.latitude, longitude: coords.longitude }),
        // Every failure has the same outcome: the user's chosen province stands.
        () => resolve(null),
        {
          accuracy: { android: 'balanced', ios: 'reduced' },
          timeout: TIMEOUT_MILLISECONDS,
          maximumAge: MAXIMUM_FIX_AGE_MILLISECONDS,
        }
      );
    }),
};
