// Runs the phone app in a browser: the web app's services, with stand-ins for what only a phone has.
import { browserDevice } from '@pedhi/web/device/browser-device';
import { start } from '@/src/start';
import { TypedBarcodeScanner } from './stand-ins/barcode-scanner';
import { files } from './stand-ins/files';
import { location } from './stand-ins/location';

start(
  { ...browserDevice, isBrowser: false, files, location, BarcodeScanner: TypedBarcodeScanner },
  require.context('../../frontend/app', true, /\.tsx$/),
);
