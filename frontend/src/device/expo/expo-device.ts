// The phone's real services.
import Constants from 'expo-constants';
import type { Device } from '../device';
import { PhoneBarcodeScanner } from './barcode-scanner';
import { startCrashReports } from './crash-reports';
import { PhoneDatePicker } from './date-picker';
import { files } from './files';
import { keyboard } from './keyboard';
import { location } from './location';
import { PhoneMap } from './map';
import { passkeys } from './passkeys';
import { storage } from './storage';
import { tokenStore } from './token-store';
import { PhoneWebPage } from './web-page';

export function expoDevice(): Device {
  return {
    isBrowser: false,
    serverUrl: Constants.expoConfig?.extra?.serverUrl as string,
    tokenStore,
    storage,
    files,
    keyboard,
    location,
    passkeys,
    crashReports: startCrashReports(),
    BarcodeScanner: PhoneBarcodeScanner,
    DatePicker: PhoneDatePicker,
    Map: PhoneMap,
    WebPage: PhoneWebPage,
  };
}
