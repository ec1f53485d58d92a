// Everything the app needs of the phone or the browser. The entry point hands these in.
import { createContext, use } from 'react';
import type { BarcodeScanner } from './barcode-scanner';
import type { CrashReports } from './crash-reports';
import type { DatePicker } from './date-picker';
import type { Files } from './files';
import type { Keyboard } from './keyboard';
import type { LocationService } from './location';
import type { OutletMap } from './map';
import type { Passkeys } from './passkeys';
import type { Storage } from './storage';
import type { TokenStore } from './token-store';
import type { WebPage } from './web-page';

export interface Device {
  /** True in the web app. Its session is a cookie, it tracks no one, and signing out leaves no work behind. */
  isBrowser: boolean;
  /** The server's address, without a trailing slash. */
  serverUrl: string;
  tokenStore: TokenStore;
  storage: Storage;
  files: Files;
  keyboard: Keyboard;
  location: LocationService;
  passkeys: Passkeys;
  crashReports: CrashReports;
  /** Null where there is no camera to read with. */
  BarcodeScanner: BarcodeScanner | null;
  DatePicker: DatePicker;
  /** Null where the build has no map key. */
  Map: OutletMap | null;
  WebPage: WebPage;
  /** Has a browser ask before its tab is reloaded or closed, whenever `wouldLose` says so. Gives a way to stop. */
  guardTab?: (wouldLose: () => boolean) => () => void;
}

export const DeviceContext = createContext<Device>(null as never);

export function useDevice(): Device {
  return use(DeviceContext);
}
