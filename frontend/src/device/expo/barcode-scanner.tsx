// Barcodes by expo-camera. QR codes are left out: on a packet they are links, and sit beside the barcode.
import { type BarcodeSettings, CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import type { BarcodeScannerProps } from '../barcode-scanner';

const SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'code39'],
};

export function PhoneBarcodeScanner({ onRead, onUnavailable }: BarcodeScannerProps): ReactElement | null {
  const [permission] = useCameraPermissions({ request: true });
  const refused = permission?.granted === false;
  const report = useEffectEvent(onUnavailable);
  useEffect(() => {
    if (refused) report();
  }, [refused]);
  if (!permission?.granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={SETTINGS}
      onBarcodeScanned={({ data }) => onRead(data)}
      onMountError={onUnavailable}
    />
  );
}
