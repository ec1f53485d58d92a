// Chooses a product that is coming back. A driver has no catalogue, and chooses among what their stops have bought.
import { outletReturnApi, type ReturnableProduct } from '@pedhi/core/api/field/outlet-returns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Read, useRead } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { localList } from '@/src/components/paged-list';
import { PickerDialog } from '@/src/components/picker-dialog';
import { useSearch } from '@/src/components/search-box';
import { ProductPicker } from '@/src/features/catalogue/products/product-picker';
import { useCopiedDeliveries } from '@/src/sync/use-copy';

interface PickerProps {
  onPick: (product: ReturnableProduct) => void;
  onClose: () => void;
}

/** A driver's round reads it too, so that its saved answer is on the phone when there is no signal. */
export function useReturnableProducts(): Read<{ items: ReturnableProduct[] }> {
  const can = useCan();
  const enabled = can(outletReturnApi.listReturnableProducts) && !can('products.read');
  return useRead(outletReturnApi.listReturnableProducts, {}, { enabled });
}

function DriversPicker(props: PickerProps): ReactElement {
  const { t } = useTranslation('products');
  const search = useSearch({ onPhone: true });
  const bought = useReturnableProducts().data?.items ?? [];
  const carried = (useCopiedDeliveries().data ?? []).flatMap(({ lines }) =>
    lines.map(({ productId: id, name, unit, packSize }) => ({ id, name, unit, packSize })),
  );
  const words = search.text.toLowerCase().split(/\s+/);
  const matches = [
    ...new Map([...bought, ...carried].map((product) => [product.id, product])).values(),
  ].filter(({ name }) => words.every((word) => name.toLowerCase().includes(word)));
  return (
    <PickerDialog
      {...props}
      title={t('choose')}
      search={search}
      list={localList(matches)}
      keyOf={({ id }) => id}
      rowOf={({ name }) => ({ icon: 'cube', title: name })}
      empty={{ icon: 'cube', title: t('none.all') }}
    />
  );
}

export function ReturnablePicker(props: PickerProps): ReactElement {
  return useCan()('products.read') ? <ProductPicker {...props} /> : <DriversPicker {...props} />;
}
