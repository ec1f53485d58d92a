// The documents that await an IRN: their file goes to the portal, and its result comes back.
import {
  MAX_RESULT_MEGABYTES,
  portalFileApi,
  type UploadedResult,
} from '@pedhi/core/api/office/portal-files';
import { refuse } from '@pedhi/core/api/refusals';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureText } from '@/src/api/use-api';
import { useExport } from '@/src/api/use-export';
import { useList } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { Row } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';
import { PagedList } from '@/src/components/paged-list';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { useDevice } from '@/src/device/device';
import { type Period, PeriodChips, recentPeriod } from '@/src/components/period-chips';
import { useLanguage } from '@/src/i18n/use-format';
import { WaitingRow } from './waiting-row';

const MOST_NUMBERS_NAMED = 20;

function ResultNotice({ result }: { result: UploadedResult }): ReactElement {
  const { t } = useTranslation('portalFiles');
  const { recorded, alreadyRecorded, problems } = result;
  return (
    <Notice tone={problems.length > 0 ? 'warning' : 'accent'} title={t('recorded', { number: recorded })}>
      {alreadyRecorded > 0 && <Text>{t('alreadyRecorded', { number: alreadyRecorded })}</Text>}
      {groupsOf(problems, ({ kind }) => kind).map((alike) => {
        const named = alike.slice(0, MOST_NUMBERS_NAMED).map(({ number }) => number);
        const numbers = named.join(', ') + (alike.length > named.length ? '…' : '');
        return <Text key={alike[0].kind}>{t(`result.${alike[0].kind}`, { numbers })}</Text>;
      })}
    </Notice>
  );
}

export function NeedsIrnScreen(): ReactElement {
  const { t } = useTranslation('portalFiles');
  const { files } = useDevice();
  const language = useLanguage();
  const write = useWrite();
  const download = useExport();
  const failureText = useFailureText();
  const [period, setPeriod] = useState<Period>(recentPeriod);
  const [failure, setFailure] = useState<string>();
  const [result, setResult] = useState<UploadedResult>();
  const days = { from: period.from, to: period.to };
  const list = useList(portalFileApi.listNeedingIrn, days);

  async function attempt(step: () => Promise<void>): Promise<void> {
    setFailure(undefined);
    setResult(undefined);
    await step().catch((fault: unknown) => setFailure(failureText(fault)));
  }

  async function upload(): Promise<void> {
    const picked = await files.pickPortalFile();
    if (!picked) return;
    if (picked.size > portalFileApi.uploadEInvoiceResult.uploadBytes)
      return setFailure(refuse.too_large({ megabytes: MAX_RESULT_MEGABYTES }).reason[language]);
    setResult(await write(portalFileApi.uploadEInvoiceResult, { file: await picked.read() }));
  }

  const footer = (
    <Row wrap>
      {!!list.data?.length && (
        <Button
          grow
          icon="download-outline"
          label={t('download')}
          onPress={() =>
            attempt(() => download(portalFileApi.getEInvoiceFile, { ...days, nextUpload: true }))
          }
        />
      )}
      <Button
        grow
        kind="second"
        icon="cloud-upload-outline"
        label={t('uploadResult')}
        onPress={() => attempt(upload)}
      />
    </Row>
  );
  return (
    <Screen title={t('needsIrn')} scroll={false} footer={footer}>
      <PeriodChips period={period} onChange={setPeriod} names={['recent', 'today', 'all', 'custom']} />
      {!!failure && <Notice tone="danger" message={failure} />}
      {result && <ResultNotice result={result} />}
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        empty={{ icon: 'checkmark-circle', title: t('noneNeedIrn') }}
        header={
          <Text type="caption" ink="secondary">
            {t('irnSteps')}
          </Text>
        }
        renderRow={(document) => <WaitingRow document={document} />}
      />
    </Screen>
  );
}
