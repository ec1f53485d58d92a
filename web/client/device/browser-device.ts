// The browser's real services.
import type { Device } from '@/src/device/device';
import '../phone-layout.css';
import { BrowserDatePicker } from './date-picker';
import { files } from './files';
import { guardTab } from './guard-tab';
import { keyboard } from './keyboard';
import { location } from './location';
import { BrowserMap } from './map';
import { passkeys } from './passkeys';
import { storage, tokenStore } from './storage';
import { BrowserWebPage } from './web-page';

export const browserDevice: Device = {
  isBrowser: true,
  serverUrl: window.location.origin,
  tokenStore,
  storage,
  files,
  keyboard,
  guardTab,
  location,
  passkeys,
  crashReports: { report: (error) => console.error(error) },
  BarcodeScanner: null,
  DatePicker: BrowserDatePicker,
  Map: BrowserMap,
  WebPage: BrowserWebPage,
};
