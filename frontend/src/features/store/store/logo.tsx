// The store's logo in its own shape, and the buttons that change it.
import { storeApi } from '@pedhi/core/api/store/store';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useWrite } from '@/src/api/use-write';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { Row } from '@/src/components/layout';
import { radius } from '@/src/theme/tokens';
import { UploadButton } from './picture';

const HEIGHT = 60;
const WIDEST = 240;

export function Logo({ url }: { url: string }): ReactElement {
  const [shape, setShape] = useState(1);
  useEffect(() => {
    Image.getSize(
      url,
      (width, height) => setShape(width / height),
      () => setShape(1),
    );
  }, [url]);
  const width = Math.min(HEIGHT * shape, WIDEST);
  return <Image aria-hidden source={{ uri: url }} style={[styles.logo, { width, height: width / shape }]} />;
}

/** These act at once, so they stand outside the settings form. */
export function LogoButtons({ logoUrl }: { logoUrl: string | null }): ReactElement {
  const { t } = useTranslation('store');
  const write = useWrite();
  return (
    <Row wrap>
      <UploadButton
        compact
        grow
        kind="quiet"
        label={t(logoUrl ? 'changeLogo' : 'addLogo')}
        upload={(file, options) => write(storeApi.setStoreLogo, { file }, options)}
      />
      {!!logoUrl && (
        <ConfirmButton
          compact
          grow
          kind="quiet"
          label={t('removeLogo')}
          title={t('removeLogo.title')}
          message={t('removeLogo.message')}
          onPress={() => write(storeApi.removeStoreLogo, {})}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ logo: { borderRadius: radius.sm } });
