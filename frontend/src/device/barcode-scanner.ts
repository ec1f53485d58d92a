// Reads a product's barcode. It fills its parent, and asks for the camera when it first shows.
import type { ComponentType } from 'react';

export interface BarcodeScannerProps {
  /** Called again and again while a code stays in view. */
  onRead: (code: string) => void;
  /** The camera was refused, or would not start. */
  onUnavailable: () => void;
}

export type BarcodeScanner = ComponentType<BarcodeScannerProps>;
