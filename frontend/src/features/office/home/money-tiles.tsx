// What is owed to the business and by it, and what today has brought.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '@/src/auth/use-session';
import { useWide } from '@/src/components/layout';
import { Tile, Tiles } from '@/src/components/tile';
import { amountText, countText, type FiguresProps, withFigures } from './figures';

/** A row holds two on a phone and four on a wide screen. The first tiles are widened so that the last is not left alone. */
function spanOf(index: number, count: number, wide: boolean): 'half' | 'whole' | undefined {
  if (wide) return count > 4 && index < 2 ? 'half' : undefined;
  return count % 2 === 1 && index === 0 ? 'whole' : undefined;
}

export function MoneyTiles({ figures }: FiguresProps): ReactElement | null {
  const { t } = useTranslation('home');
  const can = useCan();
  const wide = useWide();
  const tiles = withFigures(
    [
      { name: 'toCollect', icon: 'time', tone: 'warning', href: '/ledger' },
      { name: 'toPay', icon: 'arrow-up-circle', tone: 'danger', href: '/suppliers?show=owed' },
      {
        name: 'collectedToday',
        icon: 'arrow-down-circle',
        tone: 'accent',
        href: can('payments.collect') ? '/payments' : '/cash',
      },
      {
        name: 'orderedToday',
        icon: 'cart',
        tone: figures.collectedToday ? undefined : 'accent',
        href: '/orders',
      },
      { name: 'billedToday', icon: 'receipt', tone: undefined, href: '/invoices' },
    ] as const,
    figures,
  );
  if (tiles.length === 0) return null;
  return (
    <Tiles>
      {tiles.map(({ name, figure, href, ...look }, index) => (
        <Tile
          key={name}
          {...look}
          span={spanOf(index, tiles.length, wide)}
          label={t(name)}
          value={amountText(figure)}
          caption={t(`${name}.caption`, { count: figure.count, shown: countText(figure) })}
          onPress={() => router.push(href)}
        />
      ))}
    </Tiles>
  );
}
