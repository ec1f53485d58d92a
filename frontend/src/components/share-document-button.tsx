// Fetches a document from the server, and prints it or hands it to the share sheet as a PDF.
import type { InputOf } from '@pedhi/core/api/endpoint';
import type { Download } from '@pedhi/core/api/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApi } from '@/src/api/use-api';
import type { FileEndpoint } from '@/src/api/use-export';
import { useDevice } from '@/src/device/device';
import { space } from '@/src/theme/tokens';
import { Button, type ButtonProps } from './button';
import { usePrint } from './use-print';

type DocumentButtonProps<Wanted extends FileEndpoint> = Omit<ButtonProps, 'onPress'> & {
  document: Wanted;
  input: InputOf<Wanted>;
};

export function PrintButton<Wanted extends FileEndpoint>({
  document,
  input,
  ...button
}: DocumentButtonProps<Wanted>): ReactElement {
  const print = usePrint();
  return <Button kind="second" {...button} icon="print-outline" onPress={() => print(document, input)} />;
}

/**
 * Share, with Print beside it. A browser has Print alone, because its print dialog is what saves a PDF.
 * Say `named` when the label is the document's name, such as "Packing slip", and not a way to share it.
 */
export function ShareDocumentButton<Wanted extends FileEndpoint>({
  named,
  ...props
}: DocumentButtonProps<Wanted> & { named?: boolean }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { shareAsPdf } = useDevice().files;
  const { document, input, ...button } = props;
  const printLabel = named
    ? t('printNamed', { name: button.spokenLabel ?? button.label })
    : t(shareAsPdf ? 'print' : 'printOrSave');
  if (!shareAsPdf)
    return <PrintButton {...props} label={named ? button.label : printLabel} spokenLabel={printLabel} />;
  return (
    <View style={[styles.pair, button.grow && styles.grow]}>
      <Button
        kind="second"
        icon="share-social-outline"
        {...button}
        grow={!button.iconOnly}
        onPress={async () => shareAsPdf((await api.call(document, input)) as Download)}
      />
      <PrintButton iconOnly kind="quiet" document={document} input={input} label={printLabel} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
  grow: { flexGrow: 1, flexShrink: 1 },
});
