// Words a quantity in cases, for a business that sells by the case.
import { toPacks } from '@pedhi/core/rules/packs';
import { formatQuantity, type Unit } from '@pedhi/core/rules/quantity';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { useFormat } from '@/src/i18n/use-format';

/** "2 cases and 5 pcs", or null for less than a case. */
export function usePacks(): (qty: number, goods: { unit: Unit; packSize?: number | null }) => string | null {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const sellsCases = useMember().business.tradeFeatures.includes('packs');
  return (qty, { unit, packSize }) => {
    if (!sellsCases || !packSize || qty < packSize) return null;
    const packs = toPacks(qty, packSize);
    const cases = t('cases', { count: packs.cases, cases: formatQuantity(packs.cases) });
    return packs.loose > 0 ? t('casesAndLoose', { cases, loose: format.quantity(packs.loose, unit) }) : cases;
  };
}
