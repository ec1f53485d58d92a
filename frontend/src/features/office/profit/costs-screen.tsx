// Gives costs to goods that came with no bill, a page of products at a time, and corrects those already given.
import * as field from '@pedhi/core/api/fields';
import { type CostToGive, profitApi } from '@pedhi/core/api/office/profit';
import { scale } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Chips } from '@/src/components/chips';
import { FormDialog } from '@/src/components/form/form-dialog';
import { FormScreen } from '@/src/components/form/form-screen';
import { MoneyField, NumberField } from '@/src/components/form/number-fields';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Row } from '@/src/components/layout';
import { Empty, Loaded } from '@/src/components/read-states';
import { type Search, SearchBox, useSearch } from '@/src/components/search-box';
import { Text } from '@/src/components/text';
import { useToast } from '@/src/components/toast';
import { useFormat } from '@/src/i18n/use-format';

const PAGE_SIZE = 50;

/** By `keyOf`, so that what is typed outlasts a search. */
const typedCosts = z.object({ costs: z.record(z.string(), field.paise.nullish()) });
const keyOf = ({ productId, through }: CostToGive): string => `${productId}_${through}`;

const usualMargin = z.object({ percent: field.gstRate });

function MarginDialog({
  onFill,
  onClose,
}: {
  onFill: (percent: number) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('profit');
  const form = useSchemaForm(usualMargin, {});
  return (
    <FormDialog
      title={t('fromPrice')}
      confirmLabel={t('fillIn')}
      form={form}
      onSubmit={({ percent }) => onFill(percent)}
      onClose={onClose}
    >
      <NumberField name="percent" label={t('usualMargin')} hint={t('usualMarginHint')} />
    </FormDialog>
  );
}

function CostField({ item }: { item: CostToGive }): ReactElement {
  const { t } = useTranslation(['profit', 'common']);
  const format = useFormat();
  const { name, unit, qty, price, lastBought, cost, givenAt } = item;
  const facts = [
    cost !== null && givenAt
      ? t('givenOn', { cost: formatRupees(cost), time: format.moment(givenAt) })
      : t('noCostFor', { quantity: format.quantity(qty, unit) }),
    t('sellsAt', { price: formatRupees(price) }),
    lastBought !== null && t('lastBought', { cost: formatRupees(lastBought) }),
  ];
  return (
    <MoneyField
      name={`costs.${keyOf(item)}`}
      label={name}
      hint={facts.filter(Boolean).join(' · ')}
      after={<Text ink="faint">/ {t(`common:units.${unit}`, { count: 1 })}</Text>}
    />
  );
}

interface CostsFormProps {
  search: Search;
  given: boolean;
  onShowGiven: (given: boolean) => void;
  onSaved: () => void;
}

function CostsForm({ search, given, onShowGiven, onSaved }: CostsFormProps): ReactElement {
  const { t } = useTranslation('profit');
  const write = useWrite();
  const toast = useToast();
  const form = useSchemaForm(typedCosts, { costs: {} });
  const [askingMargin, setAskingMargin] = useState(false);
  const read = useRead(profitApi.listCosts, { given, q: search.q, limit: PAGE_SIZE }, { current: true });
  const items = read.data?.items ?? [];

  function fillBlanks(costOf: (item: CostToGive) => number | null): void {
    for (const item of items) {
      const name = `costs.${keyOf(item)}` as const;
      if (typeof form.getValues(name) !== 'number') form.setValue(name, costOf(item), { shouldDirty: true });
    }
  }

  async function save({ costs }: z.infer<typeof typedCosts>): Promise<void> {
    const lines = Object.entries(costs).flatMap(([key, cost]) => {
      const [productId = '', through] = key.split('_');
      return typeof cost === 'number' ? { productId, through: Number(through), cost } : [];
    });
    if (lines.length > 0) await write(profitApi.giveCosts, { lines });
    toast(lines.length > 0 ? t('costsSaved', { count: lines.length }) : t('typeACost'));
    onSaved();
  }

  return (
    <FormScreen
      title={t('costs')}
      form={form}
      onSubmit={save}
      submitLabel={t('saveCosts')}
      footer={(submit) => (items.length > 0 || form.formState.isDirty) && submit}
    >
      <SearchBox search={search} />
      <Chips
        label={t('costs')}
        options={[false, true].map((value) => ({ value, label: t(value ? 'given' : 'lacking') }))}
        value={given}
        onChange={onShowGiven}
      />
      <Loaded read={read}>
        {({ nextCursor }) =>
          items.length === 0 ? (
            <Empty
              icon={search.q ? 'search' : 'pricetags'}
              title={t(search.q ? 'noSuchProduct' : given ? 'noneGiven' : 'noneLacking')}
              hint={search.q ? undefined : t('costsComeFrom')}
            />
          ) : (
            <>
              <Text ink="secondary">{t(given ? 'givenHint' : 'lackingHint')}</Text>
              {!given && (
                <Row wrap>
                  {items.some(({ lastBought }) => lastBought !== null) && (
                    <Button
                      compact
                      kind="second"
                      label={t('fromBills')}
                      onPress={() => fillBlanks(({ lastBought }) => lastBought)}
                    />
                  )}
                  <Button
                    compact
                    kind="second"
                    label={t('fromPrice')}
                    onPress={() => setAskingMargin(true)}
                  />
                </Row>
              )}
              <Card>
                {items.map((item) => (
                  <CostField key={keyOf(item)} item={item} />
                ))}
              </Card>
              {!!nextCursor && <Text ink="secondary">{t(given ? 'searchForMore' : 'saveForMore')}</Text>}
            </>
          )
        }
      </Loaded>
      {askingMargin && (
        <MarginDialog
          onFill={(percent) =>
            fillBlanks(({ price }) =>
              price > 0 ? scale(price, 10_000 - Math.round(percent * 100), 10_000) : null,
            )
          }
          onClose={() => setAskingMargin(false)}
        />
      )}
    </FormScreen>
  );
}

export function CostsScreen(): ReactElement {
  const search = useSearch();
  const [given, setGiven] = useState(false);
  // The screen stays after a save, and the form starts afresh on the next products.
  const [saves, setSaves] = useState(0);
  return (
    <CostsForm
      key={saves}
      search={search}
      given={given}
      onShowGiven={setGiven}
      onSaved={() => setSaves(saves + 1)}
    />
  );
}
