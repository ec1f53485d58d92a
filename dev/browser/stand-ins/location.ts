// A timer in place of the phone's tracking. It runs only while the page is open.
import type { Fix } from '@pedhi/core/rules/tracking';
import { location as browserLocation } from '@pedhi/web/device/location';
import type { LocationService } from '@/src/device/location';

const FIX_EVERY_MS = 5000;

let listener: ((fixes: Fix[]) => Promise<void>) | undefined;
let timer: ReturnType<typeof setInterval> | undefined;

async function deliverFix(): Promise<void> {
  const fix = await browserLocation.currentFix();
  if (fix) await listener?.([fix]);
}

export const location: LocationService = {
  ...browserLocation,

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
