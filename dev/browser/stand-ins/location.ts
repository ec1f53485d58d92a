// The browser's own geolocation. It tracks only while the page is open.
import type { Fix } from '@pedhi/core/rules/tracking';
import type { LocationAccess, LocationService } from '@/src/device/location';

const FIX_EVERY_MS = 5000;
const ACCESS: Record<PermissionState, LocationAccess> = {
  granted: 'granted',
  prompt: 'askable',
  denied: 'denied',
};

let listener: ((fixes: Fix[]) => Promise<void>) | undefined;
let timer: ReturnType<typeof setInterval> | undefined;

async function deliverFix(): Promise<void> {
  const fix = await location.currentFix();
  if (fix) await listener?.([fix]);
}

export const location: LocationService = {
  askToShowNotice: () => Promise.resolve(),

  access: async () => ACCESS[(await navigator.permissions.query({ name: 'geolocation' })).state],

  async ask() {
    await location.currentFix();
    return location.access();
  },

  openSettings: () =>
    Promise.resolve(window.alert("Allow location for this page in the browser's site settings.")),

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

  startUpdates() {
    clearInterval(timer);
    timer = setInterval(() => void deliverFix(), FIX_EVERY_MS);
    void deliverFix();
    return Promise.resolve(true);
  },

  stopUpdates: () => Promise.resolve(clearInterval(timer)),

  onFixes(given) {
    listener = given;
  },
};
