// Sales less the cost of their goods, by company, product, outlet or salesperson.
import {
  type Days,
  type Margin,
  MARGIN_GROUPS,
  type MarginGroup,
  profitApi,
} from '@pedhi/core/api/office/profit';
import { formatRupees } from '@pedhi/core/rules/money';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExport } from '@/src/api/use-export';
import { useRead } from '@/src/api/use-read';
import { Button } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { Chips } from '@/src/components/chips';
import { Loaded } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { Ranking } from '@/src/features/office/reports/charts';

const ROWS_SHOWN = 30;

export function MarginsSection({ days }: { days: Days }): ReactElement {
  const { t } = useTranslation(['profit', 'reports']);
  const exportFile = useExport();
  const [by, setBy] = useState<MarginGroup>('company');
  const read = useRead(profitApi.getMargins, { ...days, by });

  function nameOf({ name, channel }: Margin): string {
    if (name) return name;
    return channel ? t(`reports:channel.${channel}`) : t(by === 'company' ? 'noCompany' : 'typedLines');
  }

  function captionOf({ sales, margin, lacksCost }: Margin): string {
    const amount = formatRupees(sales);
    if (lacksCost) return t('marginLacksCost', { amount });
    return sales > 0
      ? t('marginOf', { amount, percent: ((margin / sales) * 100).toFixed(1) })
      : t('ofSales', { amount });
  }

  return (
    <Section title={t('margin')}>
      <Chips
        scroll
        label={t('marginBy')}
        options={MARGIN_GROUPS.map((value) => ({ value, label: t(`by.${value}`) }))}
        value={by}
        onChange={setBy}
      />
      <Loaded read={read}>
        {({ count, rows }) =>
          count === 0 ? (
            <Text ink="secondary">{t('noSales')}</Text>
          ) : (
            <>
              <Ranking
                rows={rows
                  .slice(0, ROWS_SHOWN)
                  .map((row) => ({ name: nameOf(row), caption: captionOf(row), sales: row.margin }))}
              />
              {count > ROWS_SHOWN && (
                <Text type="caption" ink="secondary">
                  {t('largestOnly', { shown: ROWS_SHOWN, all: count })}
                </Text>
              )}
              <Button
                kind="second"
                icon="share-outline"
                label={t('reports:exportCsv')}
                onPress={() => exportFile(profitApi.getMarginsFile, { ...days, by })}
              />
            </>
          )
        }
      </Loaded>
    </Section>
  );
}
