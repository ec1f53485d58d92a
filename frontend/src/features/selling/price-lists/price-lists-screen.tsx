// The price lists, and the dialog that adds or edits one.
import { priceListApi, type PriceListHead } from '@pedhi/core/api/selling/price-lists';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { FormDialog } from '@/src/components/form/form-dialog';
import { PercentField } from '@/src/components/form/number-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { ListRow } from '@/src/components/list-row';
import { Empty, ReadScreen } from '@/src/components/read-states';

export function ListDialog({ list, onClose }: { list?: PriceListHead; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['schemes', 'common']);
  const write = useWrite();
  const form = useSchemaForm(priceListApi.createPriceList.input, list ?? { percentOff: 0 });
  return (
    <FormDialog
      title={t(list ? 'editList' : 'newList')}
      confirmLabel={t('common:save')}
      form={form}
      editing={list}
      onSubmit={(fields, version) =>
        list
          ? write(priceListApi.updatePriceList, { ...fields, id: list.id, version })
          : write(priceListApi.createPriceList, fields)
      }
      onClose={onClose}
    >
      <TextField name="name" label={t('name')} autoFocus={!list} />
      <PercentField name="percentOff" label={t('percentOff')} hint={t('percentOffHint')} blank={0} />
    </FormDialog>
  );
}

export function useListSummary(): (list: PriceListHead) => string {
  const { t } = useTranslation('schemes');
  return ({ outlets, percentOff }) =>
    [t('outlets', { count: outlets }), percentOff > 0 && t('offOthers', { percent: percentOff })]
      .filter(Boolean)
      .join(' · ');
}

export function PriceListsScreen(): ReactElement {
  const { t } = useTranslation(['schemes', 'common']);
  const summary = useListSummary();
  const [adding, setAdding] = useState(false);
  return (
    <>
      <ReadScreen
        title={t('lists')}
        read={useRead(priceListApi.listPriceLists, {})}
        action={
          <Button
            compact
            icon="add"
            label={t('common:new')}
            spokenLabel={t('newList')}
            onPress={() => setAdding(true)}
          />
        }
      >
        {({ items }) =>
          items.length === 0 ? (
            <Empty icon="pricetags" title={t('noLists')} hint={t('listsHint')} />
          ) : (
            items.map((list) => (
              <ListRow
                key={list.id}
                icon="pricetags"
                title={list.name}
                subtitle={summary(list)}
                onPress={() => router.push(`/price-list/${list.id}`)}
              />
            ))
          )
        }
      </ReadScreen>
      {adding && <ListDialog onClose={() => setAdding(false)} />}
    </>
  );
}
