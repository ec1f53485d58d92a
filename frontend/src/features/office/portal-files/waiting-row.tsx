// A document that waits for a portal, with what the portal would refuse it for and where to put that right.
import type { WaitingDocument } from '@pedhi/core/api/office/portal-files';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { Column, Row } from '@/src/components/layout';
import { ListRow, type ListRowProps } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { useFormat } from '@/src/i18n/use-format';

export const isHeldBack = ({ problems }: WaitingDocument): boolean =>
  problems.some(({ holdsBack }) => holdsBack);

interface Props extends Pick<ListRowProps, 'checked' | 'onPress'> {
  document: WaitingDocument;
  children?: ReactNode;
}

export function WaitingRow({ document, children, ...row }: Props): ReactElement {
  const { t } = useTranslation('portalFiles');
  const format = useFormat();
  const isOwner = useCan()('business.manage');
  const { id, kind, number, issuedOn, customerId, problems } = document;
  const held = isHeldBack(document);
  const mendsIn = (place: string): boolean => problems.some(({ mendIn }) => mendIn === place);
  return (
    <Column gap="xs">
      <ListRow
        title={document.buyerName}
        subtitle={[kind !== 'invoice' && t(`kind.${kind}`), number, format.day(issuedOn, 'short')]
          .filter(Boolean)
          .join(' · ')}
        amount={formatRupees(document.total)}
        badges={held && <Badge tone="danger" label={t('heldBack')} />}
        onPress={() => router.push(kind === 'credit_note' ? `/credit-note/${id}` : `/invoice/${id}`)}
        {...row}
      />
      {problems.length > 0 && (
        <Notice tone="warning" message={problems.map(({ message }) => message).join('\n')}>
          <Row wrap>
            {isOwner && mendsIn('business') && (
              <Button
                compact
                kind="second"
                label={t('mend.business')}
                onPress={() => router.push('/settings')}
              />
            )}
            {mendsIn('customer') && (
              <Button
                compact
                kind="second"
                label={t('mend.customer')}
                onPress={() => router.push(`/customer/${customerId}/edit`)}
              />
            )}
          </Row>
        </Notice>
      )}
      {children}
    </Column>
  );
}
