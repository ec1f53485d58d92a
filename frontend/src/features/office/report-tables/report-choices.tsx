// The chips that turn one report into its neighbour: sales by another grouping, or another register.
import { type ReportName, SALES_GROUPS, type SalesGroup } from '@pedhi/core/api/office/report-tables';
import { DISTRIBUTION, GOODS_APPS, hasApp } from '@pedhi/core/rules/apps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { Chips } from '@/src/components/chips';
import { useSetParams } from '@/src/components/use-address';
import type { ReportRead } from './use-report';

const REGISTERS = ['sales-register', 'receipt-register', 'purchase-register', 'expense-register'] as const;
const OF_BUYING: ReportName[] = ['purchase-register', 'expense-register'];

export function ReportChoices({
  query: { name, by },
  narrowed,
}: Pick<ReportRead, 'query'> & { narrowed?: boolean }): ReactElement | null {
  const { t } = useTranslation('reportTables');
  const { apps, tradeFeatures } = useMember().business;
  const setParams = useSetParams();
  const used: Partial<Record<SalesGroup, boolean>> = {
    company: hasApp(apps, GOODS_APPS),
    route: hasApp(apps, DISTRIBUTION),
    salesperson: hasApp(apps, GOODS_APPS),
  };
  const groups = ['overview' as const, ...SALES_GROUPS.filter((group) => used[group] ?? true)];
  if (name === 'sales')
    return (
      <Chips
        scroll
        label={t('by')}
        options={groups.map((value) => ({ value, label: t(`by.${value}`) }))}
        value={by ?? 'overview'}
        onChange={(group) =>
          setParams({ by: group === 'overview' ? undefined : group, sort: undefined, direction: undefined })
        }
      />
    );
  if (narrowed || !REGISTERS.some((register) => register === name)) return null;
  const kept = REGISTERS.filter(
    (register) => tradeFeatures.includes('buying') || !OF_BUYING.includes(register),
  );
  return (
    <Chips<ReportName>
      scroll
      label={t('registers')}
      options={kept.map((value) => ({ value, label: t(`chip.${value}`) }))}
      value={name}
      onChange={(register) => setParams({ name: register })}
    />
  );
}
