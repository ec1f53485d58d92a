// Chooses a product.
import type { Product } from '@pedhi/core/api/catalogue/products';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerDialog } from '@/src/components/picker-dialog';
import { useSearch } from '@/src/components/search-box';
import { useProductRow } from './product-row';
import { useProducts } from './use-products';

interface ProductPickerProps {
  onPick: (product: Product) => void;
  onClose: () => void;
}

export function ProductPicker({ onPick, onClose }: ProductPickerProps): ReactElement {
  const { t } = useTranslation('products');
  const search = useSearch();
  return (
    <PickerDialog
      title={t('choose')}
      search={search}
      list={useProducts({ q: search.q })}
      keyOf={({ id }) => id}
      rowOf={useProductRow()}
      empty={{ icon: 'cube', title: t('none.all') }}
      onPick={onPick}
      onClose={onClose}
    />
  );
}
