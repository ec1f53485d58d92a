// A customer's two ledgers: containers in and out, and deposits.
import { containerApi } from '@pedhi/core/api/field/containers';
import { documentApi } from '@pedhi/core/api/office/documents';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { ListRow } from '@/src/components/list-row';
import { PagedList } from '@/src/components/paged-list';
import { Text } from '@/src/components/text';
import { ShareDocumentButton } from '@/src/components/share-document-button';
import { useFormat } from '@/src/i18n/use-format';

interface LedgerProps {
  id: string;
  header: ReactNode;
}

const ICONS = { opening: 'flag', delivery: 'car', returned: 'arrow-undo', correction: 'create' } as const;

function Byline({
  at,
  createdByName,
  note,
}: {
  at: string;
  createdByName: string | null;
  note: string | null;
}): ReactElement {
  const format = useFormat();
  return (
    <Text type="caption" ink="faint">
      {[format.moment(at), createdByName, note].filter(Boolean).join(' · ')}
    </Text>
  );
}

export function MovementLedger({ id, header }: LedgerProps): ReactElement {
  const { t } = useTranslation('containers');
  return (
    <PagedList
      list={useList(containerApi.listContainerEntries, { id })}
      header={header}
      keyOf={({ seq }) => String(seq)}
      empty={{ icon: 'swap-horizontal', title: t('noMovements'), hint: t('noMovementsHint') }}
      renderRow={({ kind, name, fulls, empties, heldAfter, ...entry }) => (
        <ListRow
          icon={ICONS[kind]}
          title={t(`kind.${kind}`)}
          subtitle={kind === 'delivery' ? `${name}: ${t('swapped', { fulls, empties })}` : name}
          amount={`${fulls > empties ? '+' : ''}${formatQuantity(fulls - empties)}`}
          amountCaption={t('holds', { held: formatQuantity(heldAfter) })}
          badges={<Byline {...entry} />}
        />
      )}
    />
  );
}

export function DepositLedger({ id, header }: LedgerProps): ReactElement {
  const { t } = useTranslation(['containers', 'common']);
  return (
    <PagedList
      list={useList(containerApi.listDeposits, { id })}
      header={header}
      keyOf={({ seq }) => String(seq)}
      empty={{ icon: 'lock-closed', title: t('noDeposits'), hint: t('depositHint') }}
      renderRow={({ seq, name, amount, method, depositAfter, ...entry }) => (
        <ListRow
          icon={amount > 0 ? 'arrow-down' : 'arrow-up'}
          tone={amount > 0 ? 'accent' : 'danger'}
          title={t(amount > 0 ? 'depositTaken' : 'depositReturned')}
          subtitle={`${name} · ${t(`common:method.${method}`)}`}
          amount={formatRupees(amount)}
          amountCaption={t('depositAfter', { amount: formatRupees(depositAfter) })}
          badges={
            <>
              <Byline {...entry} />
              <ShareDocumentButton
                compact
                kind="quiet"
                document={documentApi.printDeposit}
                input={{ id, seq }}
                named
                label={t('receipt')}
              />
            </>
          }
        />
      )}
    />
  );
}
