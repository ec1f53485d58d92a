// The prices in one price list.
import type { Product } from '@pedhi/core/api/catalogue/products';
import { type ListedProduct, priceListApi, versionedListPrice } from '@pedhi/core/api/selling/price-lists';
import { formatRupees } from '@pedhi/core/rules/money';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useList, useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button, IconButton } from '@/src/components/button';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { SwitchField } from '@/src/components/form/choice-fields';
import { FormDialog } from '@/src/components/form/form-dialog';
import { MoneyField } from '@/src/components/form/number-fields';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { goBack } from '@/src/components/screen';
import { useSearch } from '@/src/components/search-box';
import { ProductPicker } from '@/src/features/catalogue/products/product-picker';
import { ListDialog, useListSummary } from './price-lists-screen';

type Chosen = Product & Partial<ListedProduct>;

function PriceDialog({
  id,
  product,
  onClose,
}: {
  id: string;
  product: Chosen;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['schemes', 'customers', 'products', 'common']);
  const write = useWrite();
  const key = { id, productId: product.id };
  const { listPrice, listPriceIncludesTax = product.priceIncludesTax } = product;
  const form = useSchemaForm(priceListApi.setListPrice.input, {
    ...key,
    price: listPrice,
    priceIncludesTax: listPriceIncludesTax,
  });
  const free = useWatch({ control: form.control, name: 'price' }) === 0;
  const terms = t(product.priceIncludesTax ? 'products:withGst' : 'products:beforeGst');
  return (
    <FormDialog
      title={product.name}
      confirmLabel={t('common:save')}
      form={form}
      editing={versionedListPrice.parse({ listPrice: listPrice ?? product.price, listPriceIncludesTax })}
      onChangedMeanwhile={(now) => [
        t('common:nowIs', { label: t('priceInList'), value: formatRupees(now.listPrice) }),
      ]}
      onSubmit={(values, version) => write(priceListApi.setListPrice, { ...values, version })}
      onClose={onClose}
    >
      <MoneyField
        name="price"
        label={t('priceInList')}
        hint={`${t('usually', { price: formatRupees(product.price) })} · ${terms}`}
        warning={free ? t('customers:freeWarning', { name: product.name }) : undefined}
        autoFocus
      />
      {listPriceIncludesTax !== product.priceIncludesTax && (
        <SwitchField name="priceIncludesTax" label={t('products:priceIncludesTax')} />
      )}
      {listPrice !== undefined && (
        <Button
          compact
          kind="quiet"
          label={t('common:remove')}
          onPress={() => write(priceListApi.removeListPrice, key).then(onClose)}
        />
      )}
    </FormDialog>
  );
}

export function PriceListScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['schemes', 'customers', 'products', 'common']);
  const write = useWrite();
  const summary = useListSummary();
  const search = useSearch();
  const list = useRead(priceListApi.listPriceLists, {}).data?.items.find((each) => each.id === id);
  const [dialog, setDialog] = useState<'picking' | 'editing'>();
  const [product, setProduct] = useState<Chosen>();
  const close = (): void => setDialog(undefined);
  return (
    <>
      <ListScreen
        title={list?.name ?? t('list')}
        subtitle={list && summary(list)}
        action={
          list && (
            <IconButton icon="create-outline" label={t('editList')} onPress={() => setDialog('editing')} />
          )
        }
        search={search}
        searchPlaceholder={t('products:search')}
        list={useList(priceListApi.listListPrices, { id, q: search.q })}
        empty={{ icon: 'pricetag', title: t('noPrices'), hint: t('noPricesHint') }}
        renderRow={(listed) => (
          <ListRow
            icon="pricetag"
            title={listed.name}
            subtitle={`${listed.sku} · ${t(listed.listPriceIncludesTax ? 'products:withGst' : 'products:beforeGst')}`}
            amount={formatRupees(listed.listPrice)}
            amountCaption={t('usually', { price: formatRupees(listed.price) })}
            onPress={() => setProduct(listed)}
          />
        )}
        footer={
          <Row wrap>
            {list?.outlets === 0 && (
              <ConfirmButton
                kind="danger"
                label={t('common:remove')}
                title={t('removeTitle', { name: list.name })}
                message={t('ordersKeep')}
                onPress={() => write(priceListApi.removePriceList, { id }).then(goBack)}
              />
            )}
            <Button grow icon="add" label={t('customers:addPrice')} onPress={() => setDialog('picking')} />
          </Row>
        }
      />
      {dialog === 'picking' && <ProductPicker onPick={setProduct} onClose={close} />}
      {dialog === 'editing' && <ListDialog list={list} onClose={close} />}
      {product && <PriceDialog id={id} product={product} onClose={() => setProduct(undefined)} />}
    </>
  );
}
