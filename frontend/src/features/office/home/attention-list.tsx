// What is waiting for this member, most pressing first. Each row opens the list that holds those records.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/src/components/card';
import { ListRow } from '@/src/components/list-row';
import { countText, type FiguresProps, withFigures } from './figures';

const CONCERNS = [
  { name: 'lateReports', icon: 'help', tone: 'danger', href: '/deliveries?status=late' },
  { name: 'ordersToPack', icon: 'storefront', tone: 'violet', href: '/shipments' },
  { name: 'returnRequests', icon: 'arrow-undo', tone: 'violet', href: '/returns?status=to_decide' },
  { name: 'outletReturns', icon: 'arrow-undo', tone: 'warning', href: '/outlet-returns?status=waiting' },
  { name: 'vansOut', icon: 'bus', tone: 'info', href: '/vans' },
  { name: 'draftOrders', icon: 'create', tone: 'warning', href: '/orders?status=draft' },
  { name: 'deliveriesToApprove', icon: 'checkmark-done', tone: 'info', href: '/deliveries?status=delivered' },
  { name: 'leftWithoutInvoice', icon: 'document-text', tone: 'warning', href: '/invoice/many' },
  { name: 'goodsAwaitingBill', icon: 'download', tone: 'warning', href: '/goods-receipts?show=unbilled' },
  { name: 'pendingPayments', icon: 'hourglass', tone: 'info', href: '/payments?status=pending' },
  { name: 'refundsDue', icon: 'return-down-back', tone: 'danger', href: '/payments?status=refund_due' },
  { name: 'cancelOrCredit', icon: 'close-circle', tone: 'danger', href: '/invoices?status=cancel_or_credit' },
  { name: 'overdueInvoices', icon: 'alarm', tone: 'danger', href: '/invoices?status=overdue' },
  { name: 'expiringBatches', icon: 'hourglass', tone: 'warning', href: '/batches?show=expiring' },
  { name: 'lowStock', icon: 'cube', tone: 'warning', href: '/products?stock=low' },
] as const;

export function AttentionList({ figures }: FiguresProps): ReactElement | null {
  const { t } = useTranslation('home');
  const waiting = withFigures(CONCERNS, figures).filter(({ figure }) => figure.count > 0);
  if (waiting.length === 0) return null;
  return (
    <Section title={t('attention')}>
      {waiting.map(({ name, figure, href, icon, tone }) => (
        <ListRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(name)}
          amount={countText(figure)}
          amountInk={tone}
          onPress={() => router.push(href)}
        />
      ))}
    </Section>
  );
}
