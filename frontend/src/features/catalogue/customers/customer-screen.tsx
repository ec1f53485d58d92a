// One customer: who they are, what they owe, and the way to everything done with them.
import { fullAddress } from '@pedhi/core/rules/address';
import { type Customer, customerApi } from '@pedhi/core/api/catalogue/customers';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatPhone } from '@pedhi/core/rules/phone';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { useCan, useMember } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { CallButton } from '@/src/components/call-button';
import { Card } from '@/src/components/card';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { Fact } from '@/src/components/fact';
import { Avatar } from '@/src/components/icon';
import { Column, Divider, Row } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';
import { ReadScreen } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { Tile, Tiles } from '@/src/components/tile';
import { HoldingsCard } from '@/src/features/field/containers/holdings-card';
import { useFormat } from '@/src/i18n/use-format';
import { PendingBadge } from '@/src/sync/pending-badge';
import { useOnceBilledWords } from '@/src/features/billing/ledger/balance-words';
import { SendLinkButton } from '@/src/features/billing/reminders/send-link-button';
import { CustomerRecords, useCustomerActions } from './customer-links';
import { OutletPin } from './outlet-pin';
import { type KnownCustomer, useCustomer } from './use-customers';

function Identity({ customer }: { customer: KnownCustomer }): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const format = useFormat();
  const { name, phone, lat, lng } = customer;
  return (
    <Card lead>
      <Row gap="md">
        <Avatar name={name} size={44} />
        <Column gap="xs" grow align="flex-start">
          <Text type="heading">{name}</Text>
          {customer.guest && <Badge label={t('shopper')} tone="violet" />}
          {customer.pending && <PendingBadge state={customer.pending} />}
        </Column>
        <CallButton iconOnly kind="second" name={name} phone={phone} />
      </Row>
      <Divider />
      <Fact label={t('common:phone')} value={phone && formatPhone(phone)} />
      {!!customer.email && <Fact label={t('email')} value={customer.email} />}
      <Fact label={t('common:address')} value={fullAddress(customer)} />
      <Fact label={t('common:state')} value={format.state(customer.stateCode)} />
      <Fact label={t('common:gstin')} value={customer.gstin ?? t('unregistered')} />
      {typeof customer.creditDays === 'number' && (
        <Fact label={t('creditDays')} value={String(customer.creditDays)} />
      )}
      {lat !== null && lng !== null && (
        <Fact label={t('pin')} value={`${lat.toFixed(5)}, ${lng.toFixed(5)}`} />
      )}
    </Card>
  );
}

function Balance({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation(['customers', 'ledger']);
  const onceBilled = useOnceBilledWords();
  const { balance, deliveredUnbilled = 0, unbilled = deliveredUnbilled, creditLimit } = customer;
  const used = balance + unbilled;
  const settled = deliveredUnbilled > 0 ? 'ledger:standing.noBills' : 'settled';
  const hasLimit = useMember().business.tradeFeatures.includes('credit_limits') && creditLimit !== null;
  return (
    <Tiles>
      <Tile
        icon="wallet"
        label={t('balance')}
        value={formatRupees(Math.abs(balance))}
        tone={balance === 0 ? undefined : balance > 0 ? 'warning' : 'accent'}
        caption={t(balance === 0 ? settled : balance > 0 ? 'owesYou' : 'paidAhead')}
      />
      {deliveredUnbilled > 0 && (
        <Tile
          icon="cube"
          label={t('ledger:unbilled')}
          value={formatRupees(deliveredUnbilled)}
          tone="info"
          caption={onceBilled(balance, deliveredUnbilled)}
        />
      )}
      {hasLimit && (
        <Tile
          icon="speedometer"
          label={t('creditLimit')}
          value={formatRupees(creditLimit)}
          tone={used > creditLimit ? 'danger' : undefined}
          caption={t(used > creditLimit ? 'overLimit' : 'underLimit', {
            amount: formatRupees(Math.abs(creditLimit - used)),
          })}
        />
      )}
    </Tiles>
  );
}

export function CustomerScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const write = useWrite();
  const read = useCustomer(id);
  const manages = useCan()(customerApi.updateCustomer) && !!read.data;
  const setArchived = (archived: boolean): Promise<Customer> =>
    write(customerApi.updateCustomer, { id, archived });

  return (
    <ReadScreen
      title={t('common:customer')}
      read={read}
      action={
        manages && (
          <Button
            compact
            kind="second"
            icon="create-outline"
            label={t('common:edit')}
            onPress={() => router.push(`/customer/${id}/edit`)}
          />
        )
      }
      footer={useCustomerActions(read.data)}
    >
      {(customer) => (
        <>
          {customer.archived && (
            <Notice tone="neutral" icon="archive" message={t('isArchived')}>
              {manages && (
                <Button compact kind="second" label={t('restore')} onPress={() => setArchived(false)} />
              )}
            </Notice>
          )}
          <Identity customer={customer} />
          <Balance customer={customer} />
          {!customer.pending && <HoldingsCard customerId={id} />}
          <CustomerRecords customer={customer} />
          {!customer.pending && <SendLinkButton customer={customer} />}
          <OutletPin customer={customer} />
          {manages && !customer.archived && !customer.guest && (
            <ConfirmButton
              kind="quiet"
              icon="archive-outline"
              label={t('archive')}
              title={t('archiveTitle')}
              message={t('archiveMessage', { name: customer.name })}
              onPress={() => setArchived(true)}
            />
          )}
        </>
      )}
    </ReadScreen>
  );
}
