// The invoices that need an e-way bill: one file for a vehicle's bills, and then each bill's number.
import { portalFileApi } from '@pedhi/core/api/office/portal-files';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { Button } from '@/src/components/button';
import { Row } from '@/src/components/layout';
import { PagedList } from '@/src/components/paged-list';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { type Period, PeriodChips } from '@/src/components/period-chips';
import { NumberDialog, VehicleDialog } from './e-way-dialogs';
import { lastWeek } from './portal-links';
import { isHeldBack, WaitingRow } from './waiting-row';

export function EWayBillsScreen(): ReactElement {
  const { t } = useTranslation('portalFiles');
  const [period, setPeriod] = useState<Period>({ name: 'custom', from: lastWeek() });
  const [ticked, setTicked] = useState<string[]>([]);
  const [loading, setLoading] = useState(false);
  const [numbering, setNumbering] = useState<string>();
  const list = useList(portalFileApi.listNeedingEWayBill, { from: period.from, to: period.to });
  const load = ticked.filter((id) => list.data?.some((each) => each.id === id));
  const toggle = (id: string): void =>
    setTicked((ids) => (ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id]));
  function unload(): void {
    setLoading(false);
    setTicked([]);
  }
  return (
    <Screen
      title={t('eWayBills')}
      scroll={false}
      footer={
        load.length > 0 && (
          <Button
            icon="download-outline"
            label={`${t('makeFile')} · ${load.length}`}
            onPress={() => setLoading(true)}
          />
        )
      }
    >
      <PeriodChips period={period} onChange={setPeriod} names={['today', 'thisMonth', 'custom']} />
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        empty={{ icon: 'checkmark-circle', title: t('noneNeedEWayBill'), hint: t('needsEWayBillHint') }}
        header={
          <Text type="caption" ink="secondary">
            {t('eWaySteps')}
          </Text>
        }
        renderRow={(document) => (
          <WaitingRow
            document={document}
            {...(!isHeldBack(document) && {
              checked: ticked.includes(document.id),
              onPress: () => toggle(document.id),
            })}
          >
            <Row>
              <Button
                compact
                kind="second"
                label={t('enterNumber')}
                spokenLabel={t('enterNumberOf', { number: document.number })}
                onPress={() => setNumbering(document.id)}
              />
            </Row>
          </WaitingRow>
        )}
      />
      {loading && <VehicleDialog invoiceIds={load} onClose={unload} />}
      {numbering && <NumberDialog id={numbering} onClose={() => setNumbering(undefined)} />}
    </Screen>
  );
}
