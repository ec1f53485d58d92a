// Whether the business counts returnable containers, and the kinds it has.
import { containerApi, MAX_CONTAINER_KINDS } from '@pedhi/core/api/field/containers';
import { DISTRIBUTION, hasApp } from '@pedhi/core/rules/apps';
import { formatRupees } from '@pedhi/core/rules/money';
import { useTranslation } from 'react-i18next';
import { type ItemOf, type ListRead, useList } from '@/src/api/use-read';
import { useMember } from '@/src/auth/use-session';

export function useCountsContainers(): boolean {
  const { apps, tradeFeatures } = useMember().business;
  return tradeFeatures.includes('containers') && hasApp(apps, DISTRIBUTION);
}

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
