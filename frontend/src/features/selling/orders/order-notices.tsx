// Why an order is still a draft, or was confirmed for less than was quoted.
import type { OrderNotice } from '@pedhi/core/api/selling/orders';
import type { Shortage } from '@pedhi/core/api/catalogue/stock';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '@/src/auth/use-session';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { useSchemeWords } from '@/src/features/selling/schemes/use-scheme-words';
import { useFormat } from '@/src/i18n/use-format';
import { usePriceChange } from './use-price-change';

export function ShortLines({ lines }: { lines: Shortage[] }): ReactElement[] {
  const { t } = useTranslation(['orders', 'stock']);
  const format = useFormat();
  return lines.map(({ productId, name, unit, wanted, available, mrp }) => (
    <Text key={productId}>
      {t('shortLine', {
        name,
        wanted: format.quantity(wanted, unit),
        available: format.quantity(available, unit),
      })}
      {!!mrp && `. ${t('stock:aboveMrp', { amount: formatRupees(mrp) })}`}
    </Text>
  ));
}

export function NoticeOnOrder({ notice, isDraft }: { notice: OrderNotice; isDraft: boolean }): ReactElement {
  const { t } = useTranslation(['orders', 'schemes']);
  const words = useSchemeWords();
  const priceChange = usePriceChange();
  const manages = useCan()('orders.manage');
  return (
    <Notice tone="warning" title={t(`notice.${notice.kind}`)}>
      {notice.kind === 'short_stock' && <ShortLines lines={notice.lines} />}
      {notice.kind === 'price_changed' &&
        notice.lines.map(({ position, name, quoted, current, wasWithTax }) => (
          <Text key={position}>
            {t('changedPrice', { name, ...priceChange(quoted, current, wasWithTax) })}
          </Text>
        ))}
      {notice.kind === 'scheme_changed' &&
        notice.lines.map(({ name, quoted, current }) => {
          const [was, now] = [quoted, current].map(
            (grant) => words.given({ ...grant, freeQty: grant.free?.qty ?? 0 }) || t('schemes:nothing'),
          );
          return <Text key={quoted.productId}>{t('schemes:changed', { name, was, now })}</Text>;
        })}
      {notice.kind === 'credit_limit' && (
        <Text>
          {t('owedAndLimit', { owed: formatRupees(notice.owed), limit: formatRupees(notice.limit) })}
        </Text>
      )}
      {isDraft && (
        <Text type="caption" ink="secondary">
          {t(manages ? `remedy.${notice.kind}` : 'managerDecides')}
        </Text>
      )}
    </Notice>
  );
}
