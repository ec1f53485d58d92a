// The evening's one screen: what was loaded, sold and returned, beside the count of goods, cash and empties.
import { type TripRow, vanApi, type VanTrip } from '@pedhi/core/api/field/van-sales';
import * as field from '@pedhi/core/api/fields';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Card, Section } from '@/src/components/card';
import { SwitchField } from '@/src/components/form/choice-fields';
import { FormScreen } from '@/src/components/form/form-screen';
import { MoneyField, NumberField, QuantityField } from '@/src/components/form/number-fields';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Notice } from '@/src/components/notice';
import { ReadScreen } from '@/src/components/read-states';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { PlaceField, usePlaces } from '@/src/features/catalogue/stock/places';
import { GoodsCard, TripTiles, useGapWords, WaitingReturns } from './trip-parts';
import { TripScreen } from './trip-screen';

/** A count of goods or empties that is left blank is as expected. */
const counts = z.object({
  goods: z.record(z.string(), field.level.nullish()),
  empties: z.record(z.string(), z.int().min(0).nullish()),
  cash: field.paise.nullish(),
  carry: z.boolean(),
  toPlaceId: field.id,
  keepLoaded: z.boolean(),
});

const keyOf = ({ productId, condition }: TripRow): string => `${productId}:${condition}`;
const useTyped = (name: string): number | null | undefined => useWatch({ name }) as number | null | undefined;

function GoodsCount({ row }: { row: TripRow }): ReactElement {
  const { t } = useTranslation('vans');
  const name = `goods.${keyOf(row)}`;
  const gap = useGapWords()(row.expected, useTyped(name));
  return (
    <GoodsCard row={row}>
      <QuantityField
        name={name}
        label={t('counted')}
        unit={row.unit}
        placeholder={formatQuantity(row.expected)}
        warning={gap}
      />
    </GoodsCard>
  );
}

function EmptiesCount({ containerId, name, expected }: VanTrip['empties'][number]): ReactElement {
  const { t } = useTranslation('vans');
  const path = `empties.${containerId}`;
  return (
    <NumberField
      name={path}
      label={t('emptiesOf', { name })}
      hint={t('emptiesHint', { qty: formatQuantity(expected) })}
      placeholder={formatQuantity(expected)}
      warning={useGapWords()(expected, useTyped(path))}
      inputMode="numeric"
    />
  );
}

function CashCount({ expected, name }: { expected: number; name: string }): ReactElement {
  const { t } = useTranslation(['vans', 'cash']);
  const gap = useGapWords()(expected, useTyped('cash'), formatRupees);
  return (
    <>
      <MoneyField
        name="cash"
        label={t('cashCounted')}
        hint={t('cashHint', { name, amount: formatRupees(expected) })}
        warning={gap}
      />
      {!!gap && <SwitchField name="carry" label={t('cash:carry')} hint={t('cash:carryHint')} />}
    </>
  );
}

function Settlement({ trip, refresh }: { trip: VanTrip; refresh: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation('vans');
  const { business } = useMember();
  const write = useWrite();
  const toast = useToast();
  const godowns = usePlaces().filter(({ kind }) => kind === 'godown');
  const form = useSchemaForm(counts, {
    goods: {},
    empties: {},
    carry: true,
    toPlaceId: business.id,
    keepLoaded: false,
  });
  const name = trip.salespersonName ?? '';
  const cashHeld = trip.cash?.expected ?? 0;

  async function settle({
    goods,
    empties,
    cash,
    carry,
    ...unloading
  }: z.output<typeof counts>): Promise<void> {
    try {
      await write(vanApi.settleVan, {
        ...unloading,
        id: trip.id,
        goods: trip.goods.map((row) => {
          const { productId, condition, expected } = row;
          return { productId, condition, expected, counted: goods[keyOf(row)] ?? expected };
        }),
        empties: trip.empties.map(({ containerId, expected }) => ({
          containerId,
          counted: empties[containerId] ?? expected,
        })),
        cash: typeof cash === 'number' ? { expected: cashHeld, counted: cash, carry } : null,
      });
    } catch (fault) {
      // A sale may have arrived meanwhile. The counts stay, beside the new figures.
      void refresh();
      throw fault;
    }
    toast(t('settled'));
    goBack();
  }

  return (
    <FormScreen
      title={t('settle')}
      subtitle={`${trip.vanName} · ${name}`}
      submitLabel={t('settle')}
      form={form}
      onRefresh={refresh}
      onSubmit={settle}
    >
      <Notice message={t('settleHint', { name })} />
      <WaitingReturns trip={trip} />
      <TripTiles trip={trip} />
      <Card>
        <CashCount expected={cashHeld} name={name} />
        {trip.empties.map((count) => (
          <EmptiesCount key={count.containerId} {...count} />
        ))}
      </Card>
      <Section title={t('goods')}>
        {trip.goods.map((row) => (
          <GoodsCount key={keyOf(row)} row={row} />
        ))}
      </Section>
      <Card>
        <SwitchField name="keepLoaded" label={t('keepLoaded')} hint={t('keepLoadedHint')} />
        {godowns.length > 1 && <PlaceField name="toPlaceId" kind="godown" label={t('unloadInto')} />}
      </Card>
    </FormScreen>
  );
}

export function SettleScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('vans');
  const read = useRead(vanApi.getVanTrip, { id }, { current: true });
  if (!read.data) return <ReadScreen title={t('settle')} read={read} />;
  return read.data.settledAt ? (
    <TripScreen id={id} />
  ) : (
    <Settlement trip={read.data} refresh={read.refresh} />
  );
}
