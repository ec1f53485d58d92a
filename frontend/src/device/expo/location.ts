// Location by expo-location. A foreground service tracks with the screen off, so "while using the app" is enough.
import type { Fix } from '@pedhi/core/rules/tracking';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';
import type { LocationAccess, LocationService } from '../location';

const TASK = 'pedhi-duty-location';
const ANDROID_13 = 33;
const FIX_EVERY_MS = 30_000;
const FIX_TIMEOUT_MS = 15_000;
// Stands for "not known", which iOS reports as a negative figure and Android as none.
const UNKNOWN_ACCURACY_M = 1000;

let listener: ((fixes: Fix[]) => Promise<void>) | undefined;

function toFix({ coords: { latitude, longitude, accuracy }, timestamp }: Location.LocationObject): Fix {
  return {
    lat: latitude,
    lng: longitude,
    accuracyM: accuracy === null || accuracy < 0 ? UNKNOWN_ACCURACY_M : Math.round(accuracy),
    at: new Date(timestamp).toISOString(),
  };
}

// At module scope: a task that fires before it is defined is unregistered.
defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
  if (!error) await listener?.(data.locations.map(toFix));
});

async function accessBy({
  granted,
  canAskAgain,
}: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!granted) return canAskAgain ? 'askable' : 'denied';
  // With the switch off, Android starts updates without complaint and then delivers nothing.
  return (await Location.hasServicesEnabledAsync()) ? 'granted' : 'switched_off';
}

export const location: LocationService = {
  access: async () => accessBy(await Location.getForegroundPermissionsAsync()),

  ask: async () => accessBy(await Location.requestForegroundPermissionsAsync()),

  async askToShowNotice() {
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_13)
      await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS').catch(() => {});
  },

  async openSettings() {
    const offersSwitch = Platform.OS === 'android' && (await location.access()) === 'switched_off';
    // Android's own dialog turns location on, and rejects when the person says no.
    await (offersSwitch ? Location.enableNetworkProviderAsync().catch(() => {}) : openSettings());
  },

  currentFix: () =>
    new Promise((resolve) => {
      // The library has no timeout of its own.
      const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
      void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
        .then(
          (position) => resolve(toFix(position)),
          () => resolve(null),
        )
        .finally(() => clearTimeout(timer));
    }),

  startUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.High,
      timeInterval: FIX_EVERY_MS,
      deferredUpdatesInterval: FIX_EVERY_MS,
      // Left out, these two would be 50 m on Android and true on iOS, and someone standing still would go silent.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }).then(
      () => true,
      () => false,
    ),

  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  },

  onFixes(given) {
    listener = given;
  },
};
