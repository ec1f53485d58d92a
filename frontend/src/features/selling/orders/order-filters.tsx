// The chips above the list of orders.
import * as field from '@pedhi/core/api/fields';
import { ECOMMERCE, hasApp } from '@pedhi/core/rules/apps';
import {
  ORDER_SOURCES,
  ORDER_STATUSES,
  type OrderSource,
  type OrderStatus,
} from '@pedhi/core/rules/order-states';
import { type ReactElement, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useMember } from '@/src/auth/use-session';
import { Chip, Chips, InToolbarContext } from '@/src/components/chips';
import { CustomerPicker } from '@/src/features/catalogue/customers/customer-field';
import { useCustomer } from '@/src/features/catalogue/customers/use-customers';
import { useParam, useSetParams } from '@/src/components/use-address';
import { space } from '@/src/theme/tokens';

export interface OrderFilter {
  status?: OrderStatus | 'open';
  source?: OrderSource;
  customerId?: string;
  uninvoiced?: true;
}

const STATUSES = ['open', ...ORDER_STATUSES] as const;

export function useOrderFilter(): [OrderFilter, (filter: OrderFilter) => void] {
  const [status] = useParam('status', STATUSES);
  const [source] = useParam('source', ORDER_SOURCES);
  const [customerId] = useParam('customerId', field.id);
  const [uninvoiced] = useParam('uninvoiced', ['true']);
  const setParams = useSetParams();
  return [
    { status, source, customerId, uninvoiced: uninvoiced && true },
    (filter) => setParams({ ...filter, uninvoiced: filter.uninvoiced && 'true' }),
  ];
}

/** A second line of chips on a phone. A table's toolbar takes them as they are. */
function ChipLine({ children }: { children: ReactNode }): ReactNode {
  if (use(InToolbarContext)) return children;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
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
  const inToolbar = use(InToolbarContext);
  const [picking, setPicking] = useState(false);
  const customer = useCustomer(filter.customerId).data;
  const change = (part: OrderFilter): void => onChange({ ...filter, ...part });
  const statuses = STATUSES.map((value) => ({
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
      <ChipLine>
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
        {inToolbar && sources.length > 0 && (
          <Chips<OrderFilter['source']>
            scroll
            menu
            label={t('source')}
            options={[
              { value: undefined, label: t('common:all') },
              ...sources.map((value) => ({ value, label: t(`source.${value}`) })),
            ]}
            value={filter.source}
            onChange={(source) => change({ source })}
          />
        )}
        {!inToolbar &&
          sources.map((source) => (
            <Chip
              key={source}
              label={t(`source.${source}`)}
              chosen={filter.source === source}
              onPress={() => change({ source: filter.source === source ? undefined : source })}
            />
          ))}
      </ChipLine>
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
