// The browser's own geolocation. It gives one fix when asked, and never tracks.
import { getI18n } from 'react-i18next';
import type { LocationAccess, LocationService } from '@/src/device/location';

const ACCESS: Record<PermissionState, LocationAccess> = {
  granted: 'granted',
  prompt: 'askable',
  denied: 'denied',
};

export const location: LocationService = {
  askToShowNotice: () => Promise.resolve(),

  access: async () => ACCESS[(await navigator.permissions.query({ name: 'geolocation' })).state],

  async ask() {
    await location.currentFix();
    return location.access();
  },

  openSettings: () => Promise.resolve(window.alert(getI18n().t('common:allowLocationInBrowser'))),

  currentFix: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        // A desk does not move, so a browser repeats one fix with its first time.
        ({ coords }) =>
          resolve({
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy,
            at: new Date().toISOString(),
          }),
        () => resolve(null),
        { timeout: 15_000, maximumAge: Infinity },
      ),
    ),

  startUpdates: () => Promise.resolve(false),
  stopUpdates: () => Promise.resolve(),
  onFixes() {},
};
