// Today's and this month's profit on Home. They load by themselves, so that the rest of Home never waits for them.
import { profitApi } from '@pedhi/core/api/office/profit';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useCan, useMember } from '@/src/auth/use-session';
import { Tile, Tiles } from '@/src/components/tile';
import { today as dayNow } from '@/src/i18n/use-format';

/** A business that does not enter its purchases has no costs to show. */
export function useSeesCosts(): boolean {
  const buys = useMember().business.tradeFeatures.includes('buying');
  return useCan()(profitApi.getProfit) && buys;
}

export function ProfitTiles(): ReactElement | null {
  const { t } = useTranslation('profit');
  const enabled = useSeesCosts();
  const { today, month } = useRead(profitApi.getProfitSoFar, {}, { enabled }).data ?? {};
  if (!enabled || !today || !month) return null;
  const soFar = { today, month };
  return (
    <Tiles>
      {(['today', 'month'] as const).map((period) => {
        const { profit, sales, uncostedProducts, unstockedSales } = soFar[period];
        const lacksCost = uncostedProducts > 0 || unstockedSales > 0;
        return (
          <Tile
            key={period}
            icon={profit < 0 ? 'trending-down' : 'trending-up'}
            tone={lacksCost ? 'warning' : profit < 0 ? 'danger' : undefined}
            label={t(profit < 0 ? `loss.${period}` : `profit.${period}`)}
            value={formatRupees(Math.abs(profit))}
            caption={lacksCost ? t('lacksCost') : t('ofSales', { amount: formatRupees(sales) })}
            onPress={() =>
              router.push(period === 'today' ? `/report/profit?from=${dayNow()}` : '/report/profit')
            }
          />
        );
      })}
    </Tiles>
  );
}
