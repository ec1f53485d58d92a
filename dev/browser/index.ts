// Runs the phone app in a browser, handing it stand-ins for what only a phone has.
import { start } from '@/src/start';
import './stand-ins/phone-layout.css';
import { TypedBarcodeScanner } from './stand-ins/barcode-scanner';
import { BrowserDatePicker } from './stand-ins/date-picker';
import { files } from './stand-ins/files';
import { keyboard } from './stand-ins/keyboard';
import { location } from './stand-ins/location';
import { BrowserMap } from './stand-ins/map';
import { passkeys } from './stand-ins/passkeys';
import { storage, tokenStore } from './stand-ins/storage';
import { BrowserWebPage } from './stand-ins/web-page';

start({
  serverUrl: window.location.origin,
  tokenStore,
  storage,
  files,
  keyboard,
  location,
  passkeys,
  crashReports: { report: (error) => console.error(error) },
  BarcodeScanner: TypedBarcodeScanner,
  DatePicker: BrowserDatePicker,
  Map: BrowserMap,
  WebPage: BrowserWebPage,
});
