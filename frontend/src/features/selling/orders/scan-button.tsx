// Reads one barcode with the camera.
import { cleanBarcode } from '@pedhi/core/rules/names';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/src/components/button';
import { Dialog } from '@/src/components/dialog';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { useDevice } from '@/src/device/device';
import { radius } from '@/src/theme/tokens';

export function ScanButton({ onRead }: { onRead: (barcode: string) => void }): ReactElement | null {
  const { t } = useTranslation('orders');
  const { BarcodeScanner } = useDevice();
  const [state, setState] = useState<'closed' | 'open' | 'unavailable'>('closed');
  if (!BarcodeScanner) return null;

  function read(code: string): void {
    setState('closed');
    onRead(cleanBarcode(code));
  }

  return (
    <>
      <IconButton icon="barcode-outline" label={t('scan')} onPress={() => setState('open')} />
      {state !== 'closed' && (
        <Dialog title={t('scan')} onClose={() => setState('closed')}>
          {state === 'unavailable' ? (
            <Notice tone="warning" message={t('noCamera')} />
          ) : (
            <>
              <View style={styles.frame}>
                <BarcodeScanner onRead={read} onUnavailable={() => setState('unavailable')} />
              </View>
              <Text ink="secondary">{t('scanHint')}</Text>
            </>
          )}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ frame: { height: 240, borderRadius: radius.md, overflow: 'hidden' } });
