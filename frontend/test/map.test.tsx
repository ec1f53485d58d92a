// The phone's map, with react-native-maps's native views replaced by plain ones.
import { expect, jest, test } from '@jest/globals';

let mockExtra;

jest.mock('expo-constants', () => ({ expoConfig: { extra: mockExtra } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

/** The map is chosen at import, so each build is loaded afresh, along with the React that renders it. */
function buildWith(extra) {
  mockExtra = extra;
  jest.resetModules();
  return {
    ...jest.requireActual('@testing-library/react-native/pure'),
    Platform: jest.requireActual('react-native').Platform,
    PhoneMap: jest.requireActual('@/src/device/expo/map').PhoneMap,
  };
}

test('with no map key there is a map on iOS, and none on Android, where it would crash', () => {
  const { PhoneMap, Platform } = buildWith({ hasMapKey: false });
  expect(PhoneMap !== null).toBe(Platform.OS === 'ios');
});

test('it frames stock pins and their path, and names no provider', () => {
  const { PhoneMap, render } = buildWith({ hasMapKey: true });
  const pins = [
    { id: 'a', lat: 12.9, lng: 77.5, title: 'Lakshmi Stores', number: 1 },
    { id: 'b', lat: 13.1, lng: 77.7, title: 'Suresh Patil' },
  ];
  const { props, children } = render(<PhoneMap pins={pins} path={pins} />).toJSON();

  expect(props.provider).toBeUndefined();
  expect(props.initialRegion).toMatchObject({
    latitude: 13,
    longitude: 77.6,
    latitudeDelta: expect.closeTo(0.28),
  });
  expect(children).toMatchObject([
    { type: 'Polyline', props: { coordinates: [{ latitude: 12.9 }, { latitude: 13.1 }] } },
    { type: 'Marker', props: { title: '1. Lakshmi Stores', tracksViewChanges: false }, children: null },
    { type: 'Marker', props: { title: 'Suresh Patil' }, children: null },
  ]);
});
