// The map by react-native-maps.
import type { OutletMap } from '../map';

export const PhoneMap: OutletMap | null = null;
