// How a customer and their dues read in a list.
import { formatRupees } from '@pedhi/core/rules/money';
import { formatPhone } from '@pedhi/core/rules/phone';
import { useTranslation } from 'react-i18next';
import type { ListRowProps } from '@/src/components/list-row';
import { UnbilledBadge } from './unbilled-badge';
import { PendingBadge } from '@/src/sync/pending-badge';
import type { KnownCustomer } from './use-customers';

type Listed = Pick<KnownCustomer, 'name' | 'phone' | 'address' | 'balance' | 'deliveredUnbilled' | 'pending'>;

export function useCustomerRow(): (customer: Listed) => ListRowProps {
  'use memo';
  const { t } = useTranslation('customers');
  return ({ name, phone, address, balance, deliveredUnbilled = 0, pending }) => ({
    avatar: true,
    title: name,
    subtitle: [phone && formatPhone(phone), address.replace(/\s+/g, ' ')].filter(Boolean).join(' · '),
    amount: balance === 0 ? undefined : formatRupees(Math.abs(balance)),
    amountInk: balance > 0 ? 'warning' : 'accent',
    amountCaption: t(balance > 0 ? 'due' : 'advance'),
    badges:
      pending && pending !== 'landed' ? (
        <PendingBadge state={pending} />
      ) : (
        deliveredUnbilled > 0 && <UnbilledBadge amount={deliveredUnbilled} />
      ),
  });
}
