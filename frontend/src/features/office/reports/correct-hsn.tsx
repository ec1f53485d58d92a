// Chooses goods that were billed under a wrong HSN code, and gives the right one for the return.
import { reportApi, type SoldItem } from '@pedhi/core/api/office/reports';
import type { PeriodName } from '@pedhi/core/rules/tax-periods';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { FormDialog } from '@/src/components/form/form-dialog';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { PickerDialog } from '@/src/components/picker-dialog';
import { useSearch } from '@/src/components/search-box';
import { useToast } from '@/src/components/toast';

interface StepProps {
  period: PeriodName;
  onClose: () => void;
}

function ItemPicker({ period, ...events }: StepProps & { onPick: (item: SoldItem) => void }): ReactElement {
  const { t } = useTranslation('reports');
  const search = useSearch();
  return (
    <PickerDialog
      title={t('whichItem')}
      search={search}
      list={useList(reportApi.listSoldItems, { ...period, q: search.q })}
      keyOf={({ hsn, description }) => `${hsn} ${description}`}
      rowOf={({ hsn, description, reportedAs }) => ({
        title: description,
        subtitle: hsn === reportedAs ? `HSN ${hsn}` : t('reportedAs', { hsn, reportedAs }),
      })}
      {...events}
    />
  );
}

function CodeDialog({ period, item, onClose }: StepProps & { item: SoldItem }): ReactElement {
  const { t } = useTranslation('reports');
  const write = useWrite();
  const toast = useToast();
  const form = useSchemaForm(reportApi.correctHsn.input, { ...period, ...item });
  return (
    <FormDialog
      title={item.description}
      message={t('correctHsn.message', { hsn: item.hsn })}
      confirmLabel={t('correctHsn.confirm')}
      form={form}
      onSubmit={async (values) => {
        await write(reportApi.correctHsn, values);
        toast(t('reportedAs', { hsn: item.hsn, reportedAs: values.reportedAs }));
      }}
      onClose={onClose}
    >
      <TextField name="reportedAs" label={t('rightHsn')} inputMode="numeric" />
    </FormDialog>
  );
}

export function CorrectHsnButton({ period }: { period: PeriodName }): ReactElement {
  const { t } = useTranslation('reports');
  const [picking, setPicking] = useState(false);
  const [item, setItem] = useState<SoldItem>();
  return (
    <>
      <Button kind="quiet" icon="create-outline" label={t('correctHsn')} onPress={() => setPicking(true)} />
      {picking && <ItemPicker period={period} onPick={setItem} onClose={() => setPicking(false)} />}
      {item && <CodeDialog period={period} item={item} onClose={() => setItem(undefined)} />}
    </>
  );
}
