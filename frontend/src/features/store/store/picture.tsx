// A product's photo, and choosing a picture to upload.
import { refuse } from '@pedhi/core/api/refusals';
import { MAX_PICTURE_BYTES, MAX_PICTURE_MEGABYTES } from '@pedhi/core/api/store/store';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { CallOptions } from '@/src/api/client';
import { Button, type ButtonProps } from '@/src/components/button';
import { Icon } from '@/src/components/icon';
import { useToast } from '@/src/components/toast';
import { useDevice } from '@/src/device/device';
import { useLanguage } from '@/src/i18n/use-format';
import { radius } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';

// A camera's photo takes far longer than a form to go up a weak signal.
const UPLOAD: CallOptions = { timeoutMs: 120_000 };

export function Picture({ url, size }: { url: string | null; size: number }): ReactElement {
  const frame = [styles.frame, { width: size, height: size, backgroundColor: useTheme().tones.neutral.wash }];
  if (url) return <Image aria-hidden source={{ uri: url }} resizeMode="contain" style={frame} />;
  return (
    <View style={frame}>
      <Icon name="image-outline" size={size / 2.4} ink="faint" />
    </View>
  );
}

interface UploadButtonProps extends Omit<ButtonProps, 'onPress'> {
  upload: (file: Uint8Array, options: CallOptions) => Promise<unknown>;
}

export function UploadButton({ upload, ...button }: UploadButtonProps): ReactElement {
  const { files } = useDevice();
  const language = useLanguage();
  const toast = useToast();
  async function pick(): Promise<void> {
    const picked = await files.pickPicture();
    if (!picked) return;
    if (picked.size > MAX_PICTURE_BYTES)
      toast(refuse.too_large({ megabytes: MAX_PICTURE_MEGABYTES }).reason[language], 'danger');
    else await upload(await picked.read(), UPLOAD);
  }
  return <Button icon="image-outline" {...button} onPress={pick} />;
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.md, alignItems: 'center', justifyContent: 'center' },
});
