// A map drawn to scale.
import type { OutletMap } from '@/src/device/map';

export const BrowserMap: OutletMap | null = null;
