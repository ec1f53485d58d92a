// The register of cheques: what to deposit today, what is at the bank, and what is dated later.
import { CHEQUE_VIEWS, chequeApi, type ChequeView } from '@pedhi/core/api/billing/cheques';
import type { ListedPayment } from '@pedhi/core/api/billing/payments';
import { MAX_AT_ONCE } from '@pedhi/core/api/bulk';
import { dayOf } from '@pedhi/core/rules/calendar';
import { type ChequeStage, chequeStage, isStaleInHand } from '@pedhi/core/rules/cheques';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { ListRow, type ListRowProps } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { PaymentScreen } from '@/src/features/billing/payments/payment-screen';
import { today, useFormat } from '@/src/i18n/use-format';
import type { Tone } from '@/src/theme/tokens';
import { useChequeWork } from './use-cheque-work';

const TONES: Record<ChequeStage, Tone> = {
  post_dated: 'neutral',
  to_deposit: 'warning',
  deposited: 'info',
  cleared: 'accent',
  bounced: 'danger',
  void: 'danger',
};

function ChequeRow({
  cheque,
  ...action
}: { cheque: ListedPayment } & Pick<ListRowProps, 'checked' | 'selected' | 'onPress'>): ReactElement {
  const { t } = useTranslation(['collecting', 'payments']);
  const format = useFormat();
  const stage = chequeStage(cheque, today());
  const date = cheque.chequeDate ?? dayOf(cheque.at);
  return (
    <ListRow
      {...action}
      title={cheque.customerName ?? t('payments:unknownPayer')}
      subtitle={[cheque.reference, cheque.chequeBank, format.day(date, 'short')].filter(Boolean).join(' · ')}
      amount={formatRupees(cheque.amount)}
      badges={
        isStaleInHand(cheque, today()) ? (
          <Badge label={t('stale')} tone="danger" />
        ) : (
          <Badge label={t(`stage.${stage}`)} tone={TONES[stage]} />
        )
      }
    />
  );
}

export function ChequesScreen(): ReactElement {
  const { t } = useTranslation('collecting');
  const search = useSearch();
  const [view, setView] = useState<ChequeView>();
  const isHistory = view === 'cleared' || view === 'bounced';
  // The buttons act on the cheques that are listed, so all the open ones are fetched at once.
  const list = useList(chequeApi.listCheques, {
    q: search.q,
    view,
    limit: isHistory ? undefined : MAX_AT_ONCE,
  });
  const { header, footer, checkbox } = useChequeWork(list.data ?? []);
  const views = CHEQUE_VIEWS.map((value) => ({ value, label: t(`stage.${value}`) }));
  return (
    <ListScreen
      title={t('cheques')}
      action={
        <Button
          compact
          kind="second"
          icon="document-text"
          label={t('slips.short')}
          spokenLabel={t('slips')}
          onPress={() => router.push('/deposit-slips')}
        />
      }
      search={search}
      searchPlaceholder={t('searchCheques')}
      filters={
        <Chips
          scroll
          label={t('show')}
          options={[{ value: undefined, label: t('notCleared') }, ...views]}
          value={view}
          onChange={setView}
        />
      }
      header={header}
      footer={footer}
      list={list}
      filtered={!!view}
      empty={{ icon: 'business', title: t('noCheques'), hint: t('noChequesHint') }}
      detail={{ href: (id) => `/payment/${id}`, Screen: PaymentScreen }}
      renderRow={(cheque, link) => <ChequeRow cheque={cheque} {...(checkbox?.(cheque) ?? link)} />}
    />
  );
}
