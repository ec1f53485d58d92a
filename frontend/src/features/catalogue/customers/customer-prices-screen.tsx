// The prices agreed with one customer.
import {
  customerPriceApi,
  type PricedProduct,
  versionedPrice,
} from '@pedhi/core/api/selling/customer-prices';
import type { Product } from '@pedhi/core/api/catalogue/products';
import { formatRupees } from '@pedhi/core/rules/money';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { SwitchField } from '@/src/components/form/choice-fields';
import { FormDialog } from '@/src/components/form/form-dialog';
import { MoneyField } from '@/src/components/form/number-fields';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { ProductPicker } from '@/src/features/catalogue/products/product-picker';
import { useCustomer } from './use-customers';

interface PriceDialogProps {
  customerId: string;
  product: Product & Partial<PricedProduct>;
  onClose: () => void;
}

function PriceDialog({ customerId, product, onClose }: PriceDialogProps): ReactElement {
  const { t } = useTranslation(['customers', 'products', 'common']);
  const write = useWrite();
  const key = { id: customerId, productId: product.id };
  const { customerPrice = product.price, customerPriceIncludesTax = product.priceIncludesTax } = product;
  const form = useSchemaForm(customerPriceApi.setCustomerPrice.input, {
    ...key,
    price: product.customerPrice,
    priceIncludesTax: customerPriceIncludesTax,
  });
  const price = useWatch({ control: form.control, name: 'price' });
  const terms = t(product.priceIncludesTax ? 'products:withGst' : 'products:beforeGst');
  return (
    <FormDialog
      title={product.name}
      confirmLabel={t('common:save')}
      form={form}
      editing={versionedPrice.parse({ customerPrice, customerPriceIncludesTax })}
      onChangedMeanwhile={(now) => [
        t('common:nowIs', { label: t('theirPrice'), value: formatRupees(now.customerPrice) }),
      ]}
      onSubmit={(values, version) => write(customerPriceApi.setCustomerPrice, { ...values, version })}
      onClose={onClose}
    >
      <MoneyField
        name="price"
        label={t('theirPrice')}
        hint={`${t('listPrice', { price: formatRupees(product.price) })} · ${terms}`}
        warning={price === 0 ? t('freeWarning', { name: product.name }) : undefined}
        autoFocus
      />
      {customerPriceIncludesTax !== product.priceIncludesTax && (
        <SwitchField name="priceIncludesTax" label={t('products:priceIncludesTax')} />
      )}
      {product.customerPrice !== undefined && (
        <Button
          compact
          kind="quiet"
          label={t('useListPrice')}
          onPress={() => write(customerPriceApi.removeCustomerPrice, key).then(onClose)}
        />
      )}
    </FormDialog>
  );
}

export function CustomerPricesScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['customers', 'products']);
  const manages = useCan()(customerPriceApi.setCustomerPrice);
  const search = useSearch();
  const [picking, setPicking] = useState(false);
  const [product, setProduct] = useState<PriceDialogProps['product']>();
  return (
    <>
      <ListScreen
        title={t('ownPrices')}
        subtitle={useCustomer(id).data?.name}
        search={search}
        searchPlaceholder={t('products:search')}
        list={useList(customerPriceApi.listCustomerPrices, { id, q: search.q })}
        empty={{ icon: 'pricetag', title: t('noOwnPrices'), hint: t('noOwnPricesHint') }}
        renderRow={(priced) => (
          <ListRow
            icon="pricetag"
            title={priced.name}
            subtitle={
              priced.customerPriceIncludesTax === priced.priceIncludesTax
                ? priced.sku
                : `${priced.sku} · ${t(priced.customerPriceIncludesTax ? 'products:withGst' : 'products:beforeGst')}`
            }
            amount={formatRupees(priced.customerPrice)}
            amountCaption={t('listPrice', { price: formatRupees(priced.price) })}
            onPress={manages ? () => setProduct(priced) : undefined}
          />
        )}
        footer={manages && <Button icon="add" label={t('addPrice')} onPress={() => setPicking(true)} />}
      />
      {picking && <ProductPicker onPick={setProduct} onClose={() => setPicking(false)} />}
      {product && <PriceDialog customerId={id} product={product} onClose={() => setProduct(undefined)} />}
    </>
  );
}
