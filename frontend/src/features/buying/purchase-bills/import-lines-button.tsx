// Fills a bill's lines from the supplier's spreadsheet, once the person has seen how it was read.
import {
  type BillFile,
  MAX_BILL_FILE_MEGABYTES,
  purchaseFileApi,
} from '@pedhi/core/api/buying/purchase-files';
import type { ImportChoices } from '@pedhi/core/api/import-choices';
import { refuse } from '@pedhi/core/api/refusals';
import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApi, useFailureText } from '@/src/api/use-api';
import { Button } from '@/src/components/button';
import { Dialog } from '@/src/components/dialog';
import { Fact } from '@/src/components/fact';
import { Row } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { useDevice } from '@/src/device/device';
import { labelOf, nameOf } from '@/src/components/file-columns/choices';
import { ColumnChoices } from '@/src/components/file-columns/column-choices';
import { useLanguage } from '@/src/i18n/use-format';
import type { TypedBill } from './bill-form';

const MOST_ERRORS_SHOWN = 30;

interface ReadFile extends BillFile {
  file: Uint8Array;
  choices: ImportChoices;
}

function HowItWasRead({ errors, errorCount, layout }: BillFile): ReactElement {
  const { t } = useTranslation('purchases');
  const unused = layout.columns.flatMap(({ heading, readAs }) => (heading && !readAs ? heading : []));
  return (
    <>
      {errors.length > 0 && (
        <Notice
          tone="danger"
          title={t('fileErrors', { count: errorCount })}
          message={errors
            .slice(0, MOST_ERRORS_SHOWN)
            .map(({ row, message }) => t('fileRow', { row, message }))
            .join('\n')}
        />
      )}
      {layout.columns.map(
        (column) =>
          column.readAs && (
            <Fact key={column.index} label={nameOf(column)} value={labelOf(layout, column.readAs)} />
          ),
      )}
      {unused.length > 0 && (
        <Text type="caption" ink="secondary">
          {t('unusedColumns', { headings: unused.join(', ') })}
        </Text>
      )}
    </>
  );
}

function LinesDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['purchases', 'importPreview', 'common']);
  const { files } = useDevice();
  const api = useApi();
  const language = useLanguage();
  const failureText = useFailureText();
  const form = useFormContext<TypedBill>();
  const [read, setRead] = useState<ReadFile>();
  const [failure, setFailure] = useState<string>();
  const [columnsOpen, setColumnsOpen] = useState(false);

  async function check(file: Uint8Array, choices: ImportChoices): Promise<void> {
    setFailure(undefined);
    await api.call(purchaseFileApi.readPurchaseLines, { file, choices: JSON.stringify(choices) }).then(
      (bill) => setRead({ ...bill, file, choices }),
      (fault: unknown) => setFailure(failureText(fault)),
    );
  }

  async function pickFile(): Promise<void> {
    const picked = await files.pickSpreadsheet();
    if (!picked) return;
    const megabytes = MAX_BILL_FILE_MEGABYTES;
    if (picked.size > megabytes * 1024 * 1024) setFailure(refuse.too_large({ megabytes }).reason[language]);
    else await check(await picked.read(), {});
  }

  function take(lines: BillFile['lines']): void {
    form.setValue('lines', lines, { shouldDirty: true });
    form.clearErrors('lines');
    onClose();
  }

  function buttons(): ReactElement {
    if (columnsOpen) return <Button label={t('common:done')} onPress={() => setColumnsOpen(false)} />;
    return (
      <Row wrap>
        {read && (
          <Button
            grow
            kind="quiet"
            label={t('importPreview:changeColumns')}
            onPress={() => setColumnsOpen(true)}
          />
        )}
        {read?.lines.length ? (
          <Button grow label={t('useLines', { count: read.lines.length })} onPress={() => take(read.lines)} />
        ) : (
          <Button grow icon="document-attach-outline" label={t('chooseFile')} onPress={pickFile} />
        )}
      </Row>
    );
  }

  const replacesLines = !!read?.lines.length && form.getValues('lines').length > 0;
  return (
    <Dialog title={t('fromFile')} onClose={onClose} footer={buttons()}>
      {!!failure && <Notice tone="danger" message={failure} />}
      {replacesLines && <Notice tone="warning" message={t('replacesLines')} />}
      {!read && <Text ink="secondary">{t('fileHint')}</Text>}
      {read && !columnsOpen && <HowItWasRead {...read} />}
      {read && columnsOpen && (
        <ColumnChoices
          preview={read.layout}
          choices={read.choices}
          choose={(choices) => check(read.file, choices)}
        />
      )}
    </Dialog>
  );
}

export function ImportLinesButton(): ReactElement {
  const { t } = useTranslation('purchases');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        grow
        kind="quiet"
        icon="document-attach-outline"
        label={t('fromFile')}
        onPress={() => setOpen(true)}
      />
      {open && <LinesDialog onClose={() => setOpen(false)} />}
    </>
  );
}
