// Says which goods a level is of, naming only what tells it from the others.
import type { StockLevel } from '@pedhi/core/api/catalogue/godowns';
import { type Day, daysBetween } from '@pedhi/core/rules/calendar';
import { formatRupees } from '@pedhi/core/rules/money';
import { type Condition, EXPIRY_WARNING_DAYS } from '@pedhi/core/rules/stock-lots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/src/components/badge';
import { today, useFormat } from '@/src/i18n/use-format';
import { usePlaceName, usePlaces } from './places';

type Named = Pick<StockLevel, 'batchNumber' | 'condition'> & { placeName?: string };

interface LotWords {
  /** Such as "Van 1 · Batch A12 · Damaged". Empty for plain goods in a business's only place. */
  name: (lot: Named) => string;
  /** Its expiry, MRP and own price. */
  details: (batch: Pick<StockLevel, 'expiresOn' | 'mrp' | 'price'>) => string;
}

export const joined = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export function useLotWords(): LotWords {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const placeName = usePlaceName();
  const hasPlaces = usePlaces().length > 0;
  return {
    name: (lot) =>
      joined(
        hasPlaces && lot.placeName && placeName(lot.placeName),
        lot.batchNumber && t('batchNamed', { number: lot.batchNumber }),
        lot.condition !== 'saleable' && t(`condition.${lot.condition}`),
      ),
    details: ({ expiresOn, mrp, price }) =>
      joined(
        expiresOn && t('expires', { day: format.day(expiresOn) }),
        mrp !== null && t('mrpOf', { amount: formatRupees(mrp) }),
        price !== null && t('sellsAt', { amount: formatRupees(price) }),
      ),
  };
}

export function expiresSoon(expiresOn: Day | null, condition: Condition = 'saleable'): expiresOn is Day {
  return condition === 'saleable' && !!expiresOn && daysBetween(today(), expiresOn) <= EXPIRY_WARNING_DAYS;
}

export function ExpiryBadge({ expiresOn }: { expiresOn: Day }): ReactElement {
  const { t } = useTranslation('stock');
  const count = daysBetween(today(), expiresOn);
  if (count < 0) return <Badge tone="danger" label={t('condition.expired')} />;
  return <Badge tone="warning" label={count === 0 ? t('expiresToday') : t('daysLeft', { count })} />;
}
