import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { accept, refuse } from '@/domain/result';

import { expoLocator } from '../locator';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  geocodeAsync: jest.fn(),
}));

const location = jest.mocked(Location);

const WARSAW = { lat: 52.2297, lon: 21.0122 };
const coords = { latitude: WARSAW.lat, longitude: WARSAW.lon };
const fix = { coords } as Location.LocationObject;
const granted = { granted: true } as Location.LocationPermissionResponse;
const notGranted = { granted: false } as Location.LocationPermissionResponse;

function after<Value>(ms: number, value: Value) {
  return () => new Promise<Value>((resolve) => setTimeout(() => resolve(value), ms));
}

async function onceTimeHasPassed<Value>(answer: Promise<Value>) {
  await jest.runAllTimersAsync();
  return answer;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  location.getForegroundPermissionsAsync.mockResolvedValue(notGranted);
  location.requestForegroundPermissionsAsync.mockResolvedValue(granted);
  location.getCurrentPositionAsync.mockResolvedValue(fix);
  location.geocodeAsync.mockResolvedValue([coords]);
});

afterEach(() => jest.useRealTimers());

describe('the current position', () => {
  it('does not ask again for a permission that it has', async () => {
    location.getForegroundPermissionsAsync.mockResolvedValue(granted);

    await expoLocator.currentPosition();

    expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it.each([
    [1000, accept(WARSAW)],
    [1001, refuse('imprecise')],
  ])('with an accuracy of %i m is %j', async (accuracy, expected) => {
    location.getCurrentPositionAsync.mockResolvedValue({ coords: { ...coords, accuracy } });

    expect(await expoLocator.currentPosition()).toEqual(expected);
  });

  it('has no fix when location services are off', async () => {
    location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

    expect(await expoLocator.currentPosition()).toEqual(refuse('noFix'));
  });

  it('waits for a fix that takes just under 10 s', async () => {
    location.getCurrentPositionAsync.mockImplementation(after(9_999, fix));

    expect(await onceTimeHasPassed(expoLocator.currentPosition())).toEqual(accept(WARSAW));
  });

  it('gives up on a fix that takes over 10 s', async () => {
    location.getCurrentPositionAsync.mockImplementation(after(10_001, fix));

    expect(await onceTimeHasPassed(expoLocator.currentPosition())).toEqual(refuse('noFix'));
  });

  it('does not count the time that the user spends on the permission prompt', async () => {
    location.requestForegroundPermissionsAsync.mockImplementation(after(60_000, granted));

    expect(await onceTimeHasPassed(expoLocator.currentPosition())).toEqual(accept(WARSAW));
  });
});

describe('an address', () => {
  const search = () => expoLocator.findAddress('Banacha 1a, Warszawa');

  it('lies at the first match', async () => {
    location.geocodeAsync.mockResolvedValue([coords, { latitude: 50, longitude: 20 }]);

    expect(await search()).toEqual(accept(WARSAW));
  });

  it('is not found when nothing matches', async () => {
    location.geocodeAsync.mockResolvedValue([]);

    expect(await search()).toEqual(refuse('notFound'));
  });

  it('is not found when the geocoder takes over 10 s', async () => {
    location.geocodeAsync.mockImplementation(after(10_001, [coords]));

    expect(await onceTimeHasPassed(search())).toEqual(refuse('notFound'));
  });

  if (Platform.OS === 'android') {
    it('needs the location permission on Android', async () => {
      location.requestForegroundPermissionsAsync.mockResolvedValue(notGranted);

      expect(await search()).toEqual(refuse('denied'));
    });
  } else {
    it('needs no permission on iOS', async () => {
      await search();

      expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    });
  }
});
