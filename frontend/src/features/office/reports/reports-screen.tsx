// The reports hub, and the route of one report.
import { chargesGst } from '@pedhi/core/rules/pricing';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { Column, useWide } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Panes } from '@/src/components/panes';
import { Screen } from '@/src/components/screen';
import { ProfitScreen } from '@/src/features/office/profit/profit-screen';
import { useSeesCosts } from '@/src/features/office/profit/profit-tiles';
import { StockValueScreen } from '@/src/features/office/profit/stock-value-screen';
import { TallyScreen } from '@/src/features/office/tally/tally-screen';
import { LostScreen } from '@/src/navigation/lost-screen';
import { GstReportScreen } from './gst-report-screen';
import { Gstr1Screen } from './gstr1-screen';
import { Gstr2bScreen } from './gstr2b-screen';
import { Gstr3bScreen } from './gstr3b-screen';
import { PeriodPicker } from './period-picker';
import { SalesScreen } from './sales-screen';
import { useReportPeriod } from './use-report-period';

const REPORTS = [
  { name: 'gst', icon: 'calculator', Report: GstReportScreen },
  { name: 'gstr1', icon: 'document-text', Report: Gstr1Screen },
  { name: 'gstr3b', icon: 'reader', Report: Gstr3bScreen },
  { name: 'sales', icon: 'bar-chart', Report: SalesScreen },
] as const;

const COST_REPORTS = [
  { name: 'profit', icon: 'trending-up', Report: ProfitScreen },
  { name: 'stock-value', icon: 'cube', Report: StockValueScreen },
] as const;

const GSTR_2B = { name: 'gstr2b', icon: 'git-compare', Report: Gstr2bScreen } as const;

const TALLY = { name: 'tally', icon: 'swap-horizontal', Report: TallyScreen } as const;

export function ReportScreen({ name, period }: { name: string; period?: string }): ReactElement {
  const Report: (props: { period?: string }) => ReactElement =
    [...REPORTS, GSTR_2B, ...COST_REPORTS, TALLY].find((report) => report.name === name)?.Report ??
    LostScreen;
  return <Report period={period} />;
}

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const wide = useWide();
  const { month, by } = useReportPeriod();
  const { business } = useMember();
  const claimsCredit = chargesGst(business) && business.tradeFeatures.includes('buying');
  const offered = [
    ...REPORTS,
    ...(claimsCredit ? [GSTR_2B] : []),
    ...(useSeesCosts() ? COST_REPORTS : []),
    TALLY,
  ];
  const [open, setOpen] = useState<string>('gst');
  return (
    <Panes detail={wide && <ReportScreen name={open} />}>
      <Screen title={t('title')}>
        {!wide && <PeriodPicker />}
        <Column gap="sm">
          {offered.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(name)}
              subtitle={t(`${name}.hint`)}
              selected={wide && name === open}
              onPress={() => (wide ? setOpen(name) : router.push(`/report/${name}?month=${month}&by=${by}`))}
            />
          ))}
        </Column>
      </Screen>
    </Panes>
  );
}
