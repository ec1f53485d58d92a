// The phone's location service, over a model of what expo-location's Android and iOS sources do.
import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';
import { location } from '@/src/device/expo/location';

let mockPhone;

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => {
  const android = jest.requireActual('react-native').Platform.OS === 'android';
  const permission = async () => ({ granted: mockPhone.granted, canAskAgain: mockPhone.canAskAgain });
  return {
    Accuracy: { High: 4 },
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: jest.fn(permission),
    hasServicesEnabledAsync: async () => mockPhone.switchedOn,
    getCurrentPositionAsync: () => mockPhone.position(),
    hasStartedLocationUpdatesAsync: async (name) => mockPhone.task?.name === name,
    async startLocationUpdatesAsync(name, options) {
      if (!mockPhone.granted) throw new Error('Not authorized');
      if (android && !options.foregroundService) throw new Error('Background permission is needed');
      if (android ? !mockPhone.inFront : !mockPhone.switchedOn) throw new Error('Cannot start');
      mockPhone.task = {
        name,
        distanceInterval: android ? 50 : 0,
        pausesUpdatesAutomatically: !android,
        ...options,
      };
    },
    async stopLocationUpdatesAsync() {
      if (!mockPhone.task) throw new Error('Task not found');
      mockPhone.task = null;
    },
  };
});

const [[taskName, runTask]] = defineTask.mock.calls;
const notice = { title: 'You are on duty', body: 'Until you end it.' };
const position = (accuracy, timestamp = 0) => ({
  coords: { latitude: 12.9, longitude: 77.6, accuracy },
  timestamp,
});

beforeEach(() => {
  mockPhone = { granted: true, canAskAgain: true, switchedOn: true, inFront: true, task: null };
});

test('updates go to the task defined at import, and keep coming to someone who stands still', async () => {
  expect(await location.startUpdates(notice)).toBe(true);
  expect(mockPhone.task).toMatchObject({
    name: taskName,
    timeInterval: 30_000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: notice.title, notificationBody: notice.body },
  });
});

test('the task hands over every fix with its own time, and waits for the listener', async () => {
  let heard;
  location.onFixes((fixes) => new Promise((resolve) => setTimeout(() => resolve((heard = fixes)))));
  await runTask({ data: null, error: { message: 'Permission was revoked' } });
  expect(heard).toBeUndefined();

  await runTask({
    data: { locations: [position(8.4, 1000.5), position(null, 31_000), position(-1, 61_000)] },
    error: null,
  });
  expect(heard).toMatchObject([
    { lat: 12.9, lng: 77.6, accuracyM: 8, at: '1970-01-01T00:00:01.000Z' },
    { accuracyM: 1000, at: '1970-01-01T00:00:31.000Z' },
    { accuracyM: 1000 },
  ]);
});

test.each([
  ['granted', {}],
  ['switched_off', { switchedOn: false }],
  ['askable', { granted: false }],
  ['denied', { granted: false, canAskAgain: false }],
])('access reads as %s without prompting', async (access, state) => {
  Object.assign(mockPhone, state);
  expect(await location.access()).toBe(access);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a start that the system refuses, and a stop with nothing started, do not throw', async () => {
  Object.assign(mockPhone, Platform.OS === 'android' ? { inFront: false } : { switchedOn: false });
  expect(await location.startUpdates(notice)).toBe(false);
  await expect(location.stopUpdates()).resolves.toBeUndefined();
});

test.each([
  [32, async () => 'never_ask_again'],
  [33, async () => 'denied'],
  [33, () => Promise.reject(new Error('No activity'))],
])(
  'the notice is asked for from Android 13, and tracking starts without it (API %i)',
  async (version, answer) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    const request = jest.spyOn(PermissionsAndroid, 'request').mockReset().mockImplementation(answer);
    await location.askToShowNotice();
    const asks = Platform.OS === 'android' && version === 33;
    expect(request.mock.calls).toEqual(asks ? [['android.permission.POST_NOTIFICATIONS']] : []);
    expect(await location.startUpdates(notice)).toBe(true);
  },
);

test('one fix is given up on when it fails or never comes', async () => {
  mockPhone.position = () => Promise.reject(new Error('Unavailable'));
  expect(await location.currentFix()).toBeNull();

  jest.useFakeTimers();
  mockPhone.position = () => new Promise(() => {});
  const fix = location.currentFix();
  jest.advanceTimersByTime(15_000);
  jest.useRealTimers();
  expect(await fix).toBeNull();
});
