// The deposit slips, to print again or to cancel.
import { chequeApi, type DepositSlip } from '@pedhi/core/api/billing/cheques';
import { documentApi } from '@pedhi/core/api/office/documents';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Badge } from '@/src/components/badge';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { ShareDocumentButton } from '@/src/components/share-document-button';
import { useFormat } from '@/src/i18n/use-format';

function SlipRow({ slip }: { slip: DepositSlip }): ReactElement {
  const { t } = useTranslation('collecting');
  const format = useFormat();
  const write = useWrite();
  const { id, number, date, count, total, cancelledAt } = slip;
  return (
    <ListRow
      title={number}
      subtitle={`${format.day(date)} · ${t('chequeCount', { count })}`}
      amount={formatRupees(total)}
      amountInk={cancelledAt ? 'faint' : undefined}
      badges={
        cancelledAt ? (
          <Badge label={t('slip.cancelled')} tone="danger" />
        ) : (
          <>
            <ShareDocumentButton
              compact
              document={documentApi.printDepositSlip}
              input={{ id }}
              named
              label={t('slip')}
              spokenLabel={`${t('slip')} ${number}`}
            />
            <ConfirmButton
              compact
              kind="quiet"
              label={t('slip.cancel')}
              title={t('slip.cancel.title', { number })}
              message={t('slip.cancel.message')}
              onPress={() => write(chequeApi.cancelDepositSlip, { id })}
            />
          </>
        )
      }
    />
  );
}

export function DepositSlipsScreen(): ReactElement {
  const { t } = useTranslation('collecting');
  const search = useSearch();
  return (
    <ListScreen
      title={t('slips')}
      search={search}
      list={useList(chequeApi.listDepositSlips, { q: search.q })}
      empty={{ icon: 'document-text', title: t('noSlips'), hint: t('noSlipsHint') }}
      renderRow={(slip) => <SlipRow slip={slip} />}
    />
  );
}
