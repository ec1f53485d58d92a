// Fills a bill's lines from the supplier's spreadsheet, once the person has seen how it was read.
import {
  type BillFile,
  MAX_BILL_FILE_MEGABYTES,
  purchaseFileApi,
} from '@pedhi/core/api/buying/purchase-files';
import { refuse } from '@pedhi/core/api/refusals';
import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/src/api/use-api';
import { Button } from '@/src/components/button';
import { Dialog } from '@/src/components/dialog';
import { Fact } from '@/src/components/fact';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { useDevice } from '@/src/device/device';
import { useLanguage } from '@/src/i18n/use-format';
import type { TypedBill } from './bill-form';

const MOST_ERRORS_SHOWN = 30;

export function ImportLinesButton(): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const { files } = useDevice();
  const api = useApi();
  const language = useLanguage();
  const form = useFormContext<TypedBill>();
  const [open, setOpen] = useState(false);
  const [read, setRead] = useState<BillFile>();
  const unused = read?.columns.filter(({ readAs }) => !readAs).map(({ heading }) => heading) ?? [];

  async function choose(): Promise<void> {
    const picked = await files.pickSpreadsheet();
    if (!picked) return;
    const megabytes = MAX_BILL_FILE_MEGABYTES;
    const { message } = refuse.too_large({ megabytes }).toBody(language);
    if (picked.size > megabytes * 1024 * 1024)
      return setRead({ lines: [], columns: [], errorCount: 1, errors: [{ row: 1, message }] });
    setRead(await api.call(purchaseFileApi.readPurchaseLines, { file: await picked.read() }));
  }

  function close(): void {
    setOpen(false);
    setRead(undefined);
  }

  function take(lines: BillFile['lines']): void {
    form.setValue('lines', lines, { shouldDirty: true });
    form.clearErrors('lines');
    close();
  }

  const footer = read?.lines.length ? (
    <Button label={t('useLines', { count: read.lines.length })} onPress={() => take(read.lines)} />
  ) : (
    <Button icon="document-attach-outline" label={t('chooseFile')} onPress={choose} />
  );
  return (
    <>
      <Button
        grow
        kind="quiet"
        icon="document-attach-outline"
        label={t('fromFile')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={t('fromFile')} onClose={close} footer={footer}>
          {!read?.lines.length && <Text ink="secondary">{t('fileHint')}</Text>}
          {!!read?.errors.length && (
            <Notice
              tone="danger"
              title={t('fileErrors', { count: read.errorCount })}
              message={read.errors
                .slice(0, MOST_ERRORS_SHOWN)
                .map(({ row, message }) => t('fileRow', { row, message }))
                .join('\n')}
            />
          )}
          {!!read?.lines.length && (
            <>
              {form.getValues('lines').length > 0 && <Notice tone="warning" message={t('replacesLines')} />}
              {read.columns.map(
                ({ heading, readAs }, index) => readAs && <Fact key={index} label={heading} value={readAs} />,
              )}
              {unused.length > 0 && (
                <Text type="caption" ink="secondary">
                  {t('unusedColumns', { headings: unused.join(', ') })}
                </Text>
              )}
            </>
          )}
        </Dialog>
      )}
    </>
  );
}
