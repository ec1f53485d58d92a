// Fetches a document from the server and hands it to the share sheet as a PDF.
import type { InputOf } from '@pedhi/core/api/endpoint';
import type { Download } from '@pedhi/core/api/fields';
import type { ReactElement } from 'react';
import { useApi } from '@/src/api/use-api';
import { Button, type ButtonProps } from './button';
import { useDevice } from '@/src/device/device';
import type { FileEndpoint } from '@/src/api/use-export';

export function ShareDocumentButton<Wanted extends FileEndpoint>({
  document,
  input,
  ...button
}: { document: Wanted; input: InputOf<Wanted> } & Omit<ButtonProps, 'onPress'>): ReactElement {
  const api = useApi();
  const { files } = useDevice();
  return (
    <Button
      kind="second"
      icon="share-social-outline"
      {...button}
      onPress={async () => files.shareAsPdf((await api.call(document, input)) as Download)}
    />
  );
}
