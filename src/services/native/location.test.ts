import Geolocation, {
  type GeoPosition,
} from 'react-native-geolocation-service';
import { location } from './location';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));

const getCurrentPosition = jest.mocked(Geolocation.getCurrentPosition);

test('returns only the latitude and longitude of a fix', async () => {
  const coords = { latitude: 14.6, longitude: 121, accuracy: 2000 };
  getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords } as GeoPosition)
  );

  expect(await location.getCoordinates()).toEqual({
    latitude: 14.6,
    longitude: 121,
  });
});

test.each([
  ['permission denied', 1],
  ['position unavailable', 2],
  ['timeout', 3],
  ['no Play services', 4],
  ['settings dialog cancelled', 5],
])('returns null on %s', async (message, code) => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError?.({ code, message })
  );

  expect(await location.getCoordinates()).toBeNull();
});
