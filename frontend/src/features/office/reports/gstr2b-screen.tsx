// Uploads the portal's GSTR-2B, and lists how its documents match the books.
import { gstr2bApi, type Gstr2bRow, MAX_GSTR2B_MEGABYTES } from '@pedhi/core/api/office/gstr2b';
import { refuse } from '@pedhi/core/api/refusals';
import { MATCH_STATUSES, type MatchStatus } from '@pedhi/core/rules/gstr2b';
import { formatRupees } from '@pedhi/core/rules/money';
import { allHeads, NO_TAX } from '@pedhi/core/rules/set-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureText } from '@/src/api/use-api';
import { useList, useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { Column } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { PagedList } from '@/src/components/paged-list';
import { Screen } from '@/src/components/screen';
import { Tile, Tiles } from '@/src/components/tile';
import { useToast } from '@/src/components/toast';
import { useDevice } from '@/src/device/device';
import { useFormat, useLanguage } from '@/src/i18n/use-format';
import { MATCH_TONES, MatchDialog } from './gstr2b-match-dialog';
import { PeriodPicker } from './period-picker';
import { useReportPeriod } from './use-report-period';

function UploadButton({ again }: { again: boolean }): ReactElement {
  const { t } = useTranslation('inputCredit');
  const { files } = useDevice();
  const format = useFormat();
  const language = useLanguage();
  const write = useWrite();
  const toast = useToast();
  const failureText = useFailureText();
  const { change } = useReportPeriod();
  const [failure, setFailure] = useState<string>();
  async function upload(): Promise<void> {
    const picked = await files.pickPortalFile();
    if (!picked) return;
    if (picked.size > gstr2bApi.importGstr2b.uploadBytes)
      return setFailure(refuse.too_large({ megabytes: MAX_GSTR2B_MEGABYTES }).reason[language]);
    setFailure(undefined);
    try {
      const { month } = await write(gstr2bApi.importGstr2b, { file: await picked.read() });
      change({ month });
      toast(t('uploaded', { month: format.month(month) }));
    } catch (fault) {
      setFailure(failureText(fault));
    }
  }
  return (
    <>
      {!!failure && <Notice tone="danger" message={failure} />}
      <Button
        kind={again ? 'second' : 'main'}
        icon="cloud-upload-outline"
        label={t(again ? 'uploadAgain' : 'upload')}
        onPress={upload}
      />
    </>
  );
}

export function Gstr2bScreen(): ReactElement {
  const { t } = useTranslation(['inputCredit', 'reports', 'common']);
  const format = useFormat();
  const { period } = useReportPeriod();
  const [wanted, setWanted] = useState<MatchStatus>();
  const [chosen, setChosen] = useState<Gstr2bRow>();
  const summary = useRead(gstr2bApi.getGstr2b, period).data;
  const present = MATCH_STATUSES.filter((each) => summary?.counts[each]);
  const status = present.find((each) => each === wanted);
  const options = [
    { value: undefined, label: t('common:all') },
    ...present.map((value) => ({ value, label: `${t(`status.${value}`)} · ${summary?.counts[value]}` })),
  ];
  return (
    <Screen
      title={t('reports:gstr2b')}
      scroll={false}
      footer={summary && <UploadButton again={summary.uploaded} />}
    >
      <PagedList
        list={useList(gstr2bApi.listGstr2bRows, { ...period, status })}
        keyOf={(row) => row.id}
        empty={
          summary?.uploaded
            ? { icon: 'checkmark-circle', title: t('nothingToMatch') }
            : { icon: 'cloud-upload', title: t('notUploaded'), hint: t('notUploadedHint') }
        }
        header={
          <Column gap="sm">
            <PeriodPicker />
            {summary?.uploaded && (
              <>
                <Tiles>
                  <Tile
                    tone={summary.atRisk > 0 ? 'danger' : 'accent'}
                    icon="alert-circle"
                    label={t('atRisk')}
                    value={formatRupees(summary.atRisk)}
                  />
                  <Tile icon="add-circle" label={t('unclaimed')} value={formatRupees(summary.unclaimed)} />
                </Tiles>
                <Chips scroll label={t('match')} options={options} value={status} onChange={setWanted} />
              </>
            )}
          </Column>
        }
        renderRow={(row) => {
          const paper = row.reported ?? row.booked;
          return (
            <ListRow
              title={row.supplierName}
              subtitle={[
                row.number,
                paper && format.day(paper.date, 'short'),
                row.kind !== 'invoice' && t(`kind.${row.kind}`),
              ]
                .filter(Boolean)
                .join(' · ')}
              amount={formatRupees(allHeads(paper ?? NO_TAX))}
              amountCaption="GST"
              badges={
                <>
                  <Badge
                    tone={MATCH_TONES[row.status]}
                    label={t(row.confirmed ? 'confirmed' : `status.${row.status}`)}
                  />
                  {row.atRisk > 0 && (
                    <Badge tone="danger" label={t('atRiskOf', { amount: formatRupees(row.atRisk) })} />
                  )}
                </>
              }
              onPress={() => setChosen(row)}
            />
          );
        }}
      />
      {chosen && <MatchDialog row={chosen} onClose={() => setChosen(undefined)} />}
    </Screen>
  );
}
