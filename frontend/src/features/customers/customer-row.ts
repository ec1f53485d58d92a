// How a customer and their dues read in a list.
import type { Customer } from '@pedhi/core/api/customers';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatPhone } from '@pedhi/core/rules/phone';
import { useTranslation } from 'react-i18next';
import type { ListRowProps } from '@/src/components/list-row';

export function useCustomerRow(): (customer: Customer) => ListRowProps {
  const { t } = useTranslation('customers');
  return ({ name, phone, address, balance }) => ({
    avatar: true,
    title: name,
    subtitle: [phone && formatPhone(phone), address.replace(/\s+/g, ' ')].filter(Boolean).join(' · '),
    amount: balance === 0 ? undefined : formatRupees(Math.abs(balance)),
    amountInk: balance > 0 ? 'warning' : 'accent',
    amountCaption: t(balance > 0 ? 'due' : 'advance'),
  });
}
