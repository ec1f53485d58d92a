// Location in a browser.
import type { LocationService } from '@/src/device/location';

export const location: LocationService = {};
