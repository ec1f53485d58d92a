// One claim: what it asks for, and the credit notes that settle it.
import { type Claim, claimApi } from '@pedhi/core/api/buying/claims';
import { purchaseDocumentApi } from '@pedhi/core/api/buying/purchase-documents';
import { isAwaited } from '@pedhi/core/rules/claims';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { ReadScreen } from '@/src/components/read-states';
import { ShareDocumentButton } from '@/src/components/share-document-button';
import { CancelButton, DocumentHead } from '@/src/features/buying/suppliers/document-parts';
import { useFormat } from '@/src/i18n/use-format';
import { ClaimBadge, ClaimLines } from './claim-parts';

/** The notes that settle the claim, or else those that may. */
function Notes({ claim, linked }: { claim: Claim; linked: boolean }): ReactElement | null {
  const { t } = useTranslation('claims');
  const format = useFormat();
  const write = useWrite();
  const notes = linked ? claim.creditNotes : claim.unlinkedNotes;
  const verb = t(linked ? 'unlink' : 'link');
  if (notes.length === 0) return null;
  return (
    <Section title={t(linked ? 'settledBy' : 'maySettle')}>
      {notes.map(({ id: noteId, number, date, subtotal }) => (
        <ListRow
          key={noteId}
          icon="pricetag"
          title={number}
          subtitle={`${formatRupees(subtotal)} · ${format.day(date)}`}
          trailing={
            <Button
              compact
              kind={linked ? 'quiet' : 'second'}
              label={verb}
              spokenLabel={`${verb}: ${number}`}
              onPress={() => write(claimApi.linkClaimNote, { id: claim.id, noteId, settles: !linked })}
            />
          }
        />
      ))}
    </Section>
  );
}

function NextSteps({ claim: { id, supplierId, total, settled, status } }: { claim: Claim }): ReactElement {
  const { t } = useTranslation(['claims', 'common']);
  const params = { supplierId, claimId: id, amount: String(total - settled) };
  return (
    <Row wrap>
      <ShareDocumentButton
        grow
        document={purchaseDocumentApi.printClaim}
        input={{ id }}
        label={t('common:share')}
      />
      {status !== 'settled' && status !== 'cancelled' && (
        <Button
          grow
          kind={isAwaited(status) ? 'main' : 'second'}
          label={t('enterNote')}
          onPress={() => router.push({ pathname: '/supplier-note/new', params })}
        />
      )}
    </Row>
  );
}

export function ClaimScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('claims');
  const format = useFormat();
  const write = useWrite();
  const read = useRead(claimApi.getClaim, { id });
  return (
    <ReadScreen title={t('one')} read={read} footer={read.data && <NextSteps claim={read.data} />}>
      {(claim) => {
        const { total, settled, status } = claim;
        const rest = formatRupees(total - settled);
        return (
          <>
            <DocumentHead document={claim} heading={claim.number} badge={<ClaimBadge status={status} />}>
              <Fact label={t('company')} value={claim.company} />
              <Fact
                label={t('period')}
                value={t('days', { from: format.day(claim.from), to: format.day(claim.to) })}
              />
              <Fact label={t('total')} value={formatRupees(total)} />
              {settled > 0 && <Fact label={t('status.settled')} value={formatRupees(settled)} ink="accent" />}
              {isAwaited(status) && <Fact label={t('awaited')} value={rest} ink="warning" />}
              {status === 'closed' && <Fact label={t('givenUp')} value={rest} />}
            </DocumentHead>
            <Notes claim={claim} linked />
            <Notes claim={claim} linked={false} />
            <ClaimLines lines={claim.lines} />
            {isAwaited(status) && (
              <CancelButton
                label={t('close')}
                message={t('closeMessage', { amount: rest })}
                onCancel={(reason) => write(claimApi.closeClaim, { id, reason })}
              />
            )}
            {status !== 'cancelled' && settled === 0 && (
              <CancelButton
                label={t('cancel')}
                message={t('cancelMessage')}
                onCancel={(reason) => write(claimApi.cancelClaim, { id, reason })}
              />
            )}
          </>
        );
      }}
    </ReadScreen>
  );
}
