// The chips above the list of orders.
import { ECOMMERCE, hasApp } from '@pedhi/core/rules/apps';
import {
  ORDER_SOURCES,
  ORDER_STATUSES,
  type OrderSource,
  type OrderStatus,
} from '@pedhi/core/rules/order-states';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useMember } from '@/src/auth/use-session';
import { Chip, Chips } from '@/src/components/chips';
import { CustomerPicker } from '@/src/features/catalogue/customers/customer-field';
import { useCustomer } from '@/src/features/catalogue/customers/use-customers';
import { space } from '@/src/theme/tokens';

export interface OrderFilter {
  status?: OrderStatus | 'open';
  source?: OrderSource;
  customerId?: string;
  uninvoiced?: true;
}

export function OrderFilters({
  filter,
  onChange,
}: {
  filter: OrderFilter;
  onChange: (filter: OrderFilter) => void;
}): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const { role, apps, tradeFeatures } = useMember().business;
  const [picking, setPicking] = useState(false);
  const customer = useCustomer(filter.customerId).data;
  const change = (part: OrderFilter): void => onChange({ ...filter, ...part });
  const statuses = (['open', ...ORDER_STATUSES] as const).map((value) => ({
    value,
    label: t(`status.${value}`),
  }));
  const used = {
    field: true,
    manual: true,
    store: hasApp(apps, ECOMMERCE),
    link: tradeFeatures.includes('link_orders'),
  };
  const sources = role === 'salesperson' ? [] : ORDER_SOURCES.filter((source) => used[source]);

  return (
    <>
      <Chips<OrderFilter['status']>
        scroll
        label={t('state')}
        options={[{ value: undefined, label: t('common:all') }, ...statuses]}
        value={filter.status}
        onChange={(status) => change({ status })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.line}
      >
        <Chip
          label={customer?.name ?? t('oneCustomer')}
          chosen={!!filter.customerId}
          onPress={() => (filter.customerId ? change({ customerId: undefined }) : setPicking(true))}
        />
        <Chip
          label={t('notInvoiced')}
          chosen={!!filter.uninvoiced}
          onPress={() => change({ uninvoiced: filter.uninvoiced ? undefined : true })}
        />
        {sources.map((source) => (
          <Chip
            key={source}
            label={t(`source.${source}`)}
            chosen={filter.source === source}
            onPress={() => change({ source: filter.source === source ? undefined : source })}
          />
        ))}
      </ScrollView>
      {picking && (
        <CustomerPicker onPick={({ id }) => change({ customerId: id })} onClose={() => setPicking(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  line: { gap: space.sm, paddingHorizontal: space.lg },
});
