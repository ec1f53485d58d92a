// Where a member may go from a customer, by role and installed apps.
import type { Customer } from '@pedhi/core/api/catalogue/customers';
import { DISTRIBUTION, GOODS_APPS } from '@pedhi/core/rules/apps';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan, useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Section } from '@/src/components/card';
import type { IconName } from '@/src/components/icon';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';

interface Link {
  shown: boolean;
  icon: IconName;
  label: string;
  href: string;
}

const TAKES_ORDERS = { access: 'orders.create', apps: GOODS_APPS } as const;

/** The buttons to pin under the screen: taking money, and selling. Null when the member may do neither. */
export function useCustomerActions(customer: Customer | undefined): ReactElement | null {
  const { t } = useTranslation('customers');
  const can = useCan();
  if (!customer) return null;
  const start = (thing: string) => (): void => router.push(`/${thing}/new?customerId=${customer.id}`);
  const sale = can(TAKES_ORDERS) ? 'order' : can('invoices.manage') && 'invoice';
  const sells = sale && !customer.archived;
  const collects = can('payments.collect');
  if (!sells && !collects) return null;
  return (
    <Row wrap>
      {collects && (
        <Button
          grow
          kind="second"
          label={t(can('payments.manage') ? 'recordPayment' : 'collectPayment')}
          onPress={start('payment')}
        />
      )}
      {sells && <Button grow label={t(`new.${sale}`)} onPress={start(sale)} />}
    </Row>
  );
}

export function CustomerRecords({ customer }: { customer: Customer }): ReactElement | null {
  const { t } = useTranslation('customers');
  const can = useCan();
  const { tradeFeatures } = useMember().business;
  const isOutlet = !customer.guest && !customer.archived;
  const query = `?customerId=${customer.id}`;
  const links: Link[] = [
    { shown: can('reports.read'), icon: 'book', label: t('statement'), href: `/statement/${customer.id}` },
    {
      shown: can({ access: 'orders.read', apps: GOODS_APPS }),
      icon: 'cart',
      label: t('orders'),
      href: `/orders${query}`,
    },
    { shown: can('invoices.manage'), icon: 'receipt', label: t('invoices'), href: `/invoices${query}` },
    { shown: can('payments.collect'), icon: 'wallet', label: t('payments'), href: `/payments${query}` },
    {
      shown: can('payments.manage'),
      icon: 'link',
      label: t('linkAndReminders'),
      href: `/reminder/${customer.id}`,
    },
    {
      shown: isOutlet && can('payments.manage'),
      icon: 'time',
      label: t('openingBills'),
      href: `/customer/${customer.id}/opening-bills`,
    },
    {
      shown: can('invoices.manage') && can(TAKES_ORDERS) && !customer.archived,
      icon: 'document-text',
      label: t('new.invoice'),
      href: `/invoice/new${query}`,
    },
    {
      shown:
        isOutlet &&
        tradeFeatures.includes('customer_prices') &&
        can({ access: 'customers.manage', apps: GOODS_APPS }),
      icon: 'pricetag',
      label: t('ownPrices'),
      href: `/customer/${customer.id}/prices`,
    },
    {
      shown:
        isOutlet &&
        tradeFeatures.includes('standing_orders') &&
        can({ access: 'orders.manage', apps: DISTRIBUTION }),
      icon: 'repeat',
      label: t('standingOrder'),
      href: `/standing-orders${query}`,
    },
  ];
  const open = links.filter(({ shown }) => shown);
  if (open.length === 0) return null;
  return (
    <Section title={t('dealings')}>
      {open.map(({ icon, label, href }) => (
        <ListRow key={href} icon={icon} title={label} onPress={() => router.push(href)} />
      ))}
    </Section>
  );
}
