// The profit of any range of days, step by step. Each step opens the records that it adds up.
import type { ReportRow } from '@pedhi/core/api/office/report-tables';
import { formatRupees } from '@pedhi/core/rules/money';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Icon } from '@/src/components/icon';
import { Column, Divider, Row, useWide } from '@/src/components/layout';
import { Empty, Loaded } from '@/src/components/read-states';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { size, space } from '@/src/theme/tokens';
import { CompanyMargins } from './company-margins';
import { openLink } from './links';
import { ReportDates, ReportFiles, ReportNotes } from './report-parts';
import { useReport } from './use-report';

function Step({ step: { cells, opens } }: { step: ReportRow }): ReactElement {
  const line = (
    <Row style={styles.step}>
      <Column grow>
        <Fact
          label={String(cells.name)}
          value={formatRupees(Number(cells.amount))}
          ink={opens ? undefined : Number(cells.amount) < 0 ? 'danger' : 'accent'}
        />
      </Column>
      <View style={styles.arrow}>{opens && <Icon name="chevron-forward" size={16} ink="faint" />}</View>
    </Row>
  );
  return opens ? <Touchable onPress={() => openLink(opens)}>{line}</Touchable> : line;
}

export function ProfitScreen(): ReactElement {
  const { t } = useTranslation('profit');
  const wide = useWide();
  const { query, list, summary, subtitle } = useReport('profit');
  const files = !!summary?.count && <ReportFiles query={query} />;

  return (
    <Screen
      title={t('title')}
      subtitle={subtitle}
      onRefresh={list.refresh}
      action={wide && files}
      footer={!wide && files}
    >
      <ReportDates query={query} />
      <Loaded read={list}>
        {(steps) => {
          if (steps.length === 0)
            return <Empty icon="trending-up" title={t('nothing')} hint={t('nothingHint')} />;
          const profit = Number(steps.at(-1)?.cells.amount);
          const outcome = t(profit < 0 ? 'loss' : 'title');
          return (
            <>
              <Card lead>
                <Column gap="none" role="group" aria-label={outcome}>
                  <Text type="label" ink={profit < 0 ? 'danger' : 'accent'}>
                    {outcome}
                  </Text>
                  <Text type="display">{formatRupees(Math.abs(profit))}</Text>
                </Column>
              </Card>
              <ReportNotes notes={summary?.notes ?? []} />
              <Card>
                <Column gap="none">
                  {steps.map((step) => (
                    <Fragment key={step.key}>
                      {step.subtotal && <Divider />}
                      <Step step={step} />
                    </Fragment>
                  ))}
                </Column>
              </Card>
              <CompanyMargins from={query.from} to={query.to} />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ step: { minHeight: size.touch }, arrow: { width: space.lg } });
