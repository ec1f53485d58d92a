// A box in place of the camera. Type a barcode and press Enter.
import type { ReactElement } from 'react';
import type { BarcodeScannerProps } from '@/src/device/barcode-scanner';

export function TypedBarcodeScanner({ onRead }: BarcodeScannerProps): ReactElement {
  return (
    <input
      aria-label="Barcode in view"
      placeholder="Type a barcode, then Enter"
      style={{ margin: 'auto', width: '80%', minHeight: 44, fontSize: 16, textAlign: 'center' }}
      onKeyUp={({ key, currentTarget }) => key === 'Enter' && onRead(currentTarget.value)}
    />
  );
}
