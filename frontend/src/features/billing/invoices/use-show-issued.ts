// Leaves a form for the invoice that it has just issued.
import type { Invoice } from '@pedhi/core/api/billing/invoices';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/src/components/toast';

export function useShowIssued(): (invoice: Invoice) => void {
  const { t } = useTranslation('invoices');
  const toast = useToast();
  return ({ id }) => {
    toast(t('issued'));
    router.replace(`/invoice/${id}`);
  };
}
