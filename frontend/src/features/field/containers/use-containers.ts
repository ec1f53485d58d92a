// The kinds of returnable container that the business has.
import { containerApi, MAX_CONTAINER_KINDS } from '@pedhi/core/api/field/containers';
import { formatRupees } from '@pedhi/core/rules/money';
import { useTranslation } from 'react-i18next';
import { type ItemOf, type ListRead, useList } from '@/src/api/use-read';
import { useCountsContainers } from '@/src/components/use-counts-containers';

export function useContainers(): ListRead<ItemOf<typeof containerApi.listContainers>> {
  return useList(
    containerApi.listContainers,
    { limit: MAX_CONTAINER_KINDS },
    { enabled: useCountsContainers() },
  );
}

export function useDepositText(): (deposit: number) => string {
  const { t } = useTranslation('containers');
  return (deposit) => (deposit > 0 ? t('depositOf', { amount: formatRupees(deposit) }) : t('noDeposit'));
}
