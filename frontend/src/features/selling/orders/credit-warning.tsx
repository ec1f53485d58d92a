// Stands above Confirm when a draft would take its customer past their credit limit.
import type { Order } from '@pedhi/core/api/selling/orders';
import { creditExcess } from '@pedhi/core/rules/credit-limit';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { Text } from '@/src/components/text';
import { useCustomer } from '@/src/features/catalogue/customers/use-customers';

export function CreditWarning({
  order,
}: {
  order: Pick<Order, 'customerId' | 'total'>;
}): ReactElement | null {
  const { t } = useTranslation('orders');
  const hasLimits = useMember().business.tradeFeatures.includes('credit_limits');
  const customer = useCustomer(hasLimits ? order.customerId : undefined).data;
  const excess = customer && creditExcess({ ...customer, unbilled: customer.unbilled ?? 0 }, order.total);
  if (!excess) return null;
  return (
    <Text type="value" ink="warning" role="status">
      {t('overLimit', { amount: formatRupees(excess.owed - excess.limit) })}
    </Text>
  );
}
