// The list of the reports that a business uses, and the route of one report.
import { REPORT_NAMES, SALES_GROUPS } from '@pedhi/core/api/office/report-tables';
import { GOODS_APPS, hasApp } from '@pedhi/core/rules/apps';
import { chargesGst } from '@pedhi/core/rules/pricing';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMember } from '@/src/auth/use-session';
import { Section } from '@/src/components/card';
import { Row, useWide } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Screen } from '@/src/components/screen';
import { Gstr1Screen } from '@/src/features/office/reports/gstr1-screen';
import { Gstr2bScreen } from '@/src/features/office/reports/gstr2b-screen';
import { Gstr3bScreen } from '@/src/features/office/reports/gstr3b-screen';
import { TallyScreen } from '@/src/features/office/tally/tally-screen';
import { LostScreen } from '@/src/navigation/lost-screen';
import { ProfitScreen } from './profit-screen';
import { ReportTableScreen } from './report-table-screen';
import { SalesOverviewScreen } from './sales-overview-screen';

const OWN_SCREENS = new Map([
  ['profit', <ProfitScreen key="profit" />],
  ['gstr1', <Gstr1Screen key="gstr1" />],
  ['gstr2b', <Gstr2bScreen key="gstr2b" />],
  ['gstr3b', <Gstr3bScreen key="gstr3b" />],
  ['tally', <TallyScreen key="tally" />],
]);

export function ReportScreen({ name, by }: { name: string; by?: string }): ReactElement {
  if (name === 'sales' && !SALES_GROUPS.some((group) => group === by)) return <SalesOverviewScreen />;
  const table = REPORT_NAMES.find((each) => each === name);
  return OWN_SCREENS.get(name) ?? (table ? <ReportTableScreen name={table} by={by} /> : <LostScreen />);
}

/** Each with its icon, and what a business must do to be offered it. */
const GROUPS = {
  trade: [
    ['sales', 'bar-chart'],
    ['profit', 'trending-up', 'buys'],
    ['stock', 'cube', 'keepsStock'],
    ['debtors', 'people'],
    ['creditors', 'business', 'buys'],
  ],
  books: [
    ['day-book', 'book'],
    ['sales-register', 'list'],
    ['tally', 'swap-horizontal'],
  ],
  tax: [
    ['gst', 'calculator', 'filesGst'],
    ['gstr1', 'document-text', 'filesGst'],
    ['gstr3b', 'reader', 'filesGst'],
    ['gstr2b', 'git-compare', 'claimsCredit'],
  ],
} as const;

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation(['reportTables', 'reports']);
  const wide = useWide();
  const { business } = useMember();
  const [buys, filesGst] = [business.tradeFeatures.includes('buying'), chargesGst(business)];
  const does = {
    buys,
    filesGst,
    claimsCredit: buys && filesGst,
    keepsStock: hasApp(business.apps, GOODS_APPS),
  };
  return (
    <Screen title={t('reports:title')}>
      {(['trade', 'books', 'tax'] as const).map((group) => {
        const offered = [...GROUPS[group]].filter(([, , needs]) => !needs || does[needs]);
        if (offered.length === 0) return null;
        return (
          <Section key={group} title={t(`group.${group}`)}>
            <Row wrap align="stretch">
              {offered.map(([name, icon]) => (
                <View key={name} style={wide ? styles.half : styles.whole}>
                  <ListRow
                    icon={icon}
                    title={t(name === 'sales-register' ? 'registers' : name)}
                    subtitle={t(name === 'sales-register' && buys ? 'registers.hint' : `${name}.hint`)}
                    onPress={() => router.push(`/report/${name}`)}
                  />
                </View>
              ))}
            </Row>
          </Section>
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({ half: { width: '49%' }, whole: { width: '100%' } });
