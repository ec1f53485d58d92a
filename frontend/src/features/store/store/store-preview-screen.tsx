// The live store inside the app.
import { storeApi } from '@pedhi/core/api/store/store';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRead } from '@/src/api/use-read';
import { IconButton } from '@/src/components/button';
import { ReadScreen } from '@/src/components/read-states';
import { useDevice } from '@/src/device/device';
import { space } from '@/src/theme/tokens';

export function StorePreviewScreen(): ReactElement {
  const { t } = useTranslation('store');
  const { WebPage } = useDevice();
  const read = useRead(storeApi.getStoreSettings, {});
  const url = read.data?.previewUrl;
  return (
    <ReadScreen
      title={t('preview')}
      subtitle={t(read.data?.open === false ? 'previewPausedHint' : 'previewHint')}
      read={read}
      scroll={false}
      action={
        !!url && <IconButton icon="open-outline" label={t('openInBrowser')} onPress={() => openURL(url)} />
      }
    >
      {(store) => (
        <View style={styles.page}>
          <WebPage url={store.previewUrl} title={store.storeName} />
        </View>
      )}
    </ReadScreen>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, marginHorizontal: -space.lg } });
