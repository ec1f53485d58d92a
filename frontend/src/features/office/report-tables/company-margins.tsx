// Under the profit: the companies with the largest margins, and the way to every other margin.
import type { Days } from '@pedhi/core/api/office/profit';
import { salesSummaryApi } from '@pedhi/core/api/office/sales-summaries';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { Section } from '@/src/components/card';
import { ListRow } from '@/src/components/list-row';
import { Ranking } from '@/src/features/office/reports/charts';
import { openLink } from './links';
import { CsvButton } from './report-parts';

const LEADERS = 5;

export function CompanyMargins({ from, to }: Days): ReactElement {
  const { t } = useTranslation('profit');
  const asked = { from, to, by: 'company' } as const;
  const rows = useRead(salesSummaryApi.getMargins, asked).data?.rows ?? [];
  return (
    <>
      {rows.length > 1 && (
        <Section
          title={t('leadingMargins')}
          action={<CsvButton file={salesSummaryApi.getMarginsFile} input={asked} />}
        >
          <Ranking
            rows={[...rows]
              .sort((a, b) => b.margin - a.margin)
              .slice(0, LEADERS)
              .map(({ name, sales, margin, lacksCost, opens }) => ({
                name: name ?? t('noCompany'),
                caption: lacksCost ? t('lacksCost') : t('ofSales', { amount: formatRupees(sales) }),
                amount: margin,
                onPress: opens && (() => openLink(opens)),
              }))}
          />
        </Section>
      )}
      <ListRow
        icon="pie-chart"
        title={t('margin')}
        subtitle={t('marginHint')}
        onPress={() => openLink({ kind: 'report', id: 'sales', query: asked })}
      />
    </>
  );
}
