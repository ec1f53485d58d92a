// The rows of a statement: two lines each on a phone, and columns where there is room.
import type { LedgerKind, StatementLine } from '@pedhi/core/api/billing/ledger';
import { dayOf } from '@pedhi/core/rules/calendar';
import { formatAmount, formatRupees } from '@pedhi/core/rules/money';
import { PAYMENT_METHODS } from '@pedhi/core/rules/payment-states';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Beside, Column } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { useMethodName } from '@/src/features/billing/payments/payment-row';
import { useFormat } from '@/src/i18n/use-format';
import { radius, space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { useBalanceWords } from './balance-words';

function addressOf({ kind, recordId }: StatementLine, customerId: string): string {
  const addresses: Record<LedgerKind, string> = {
    opening: `/customer/${customerId}`,
    invoice: `/invoice/${recordId}`,
    invoice_cancelled: `/invoice/${recordId}`,
    debit_note: `/invoice/${recordId}`,
    debit_note_cancelled: `/invoice/${recordId}`,
    credit_note: `/credit-note/${recordId}`,
    payment: `/payment/${recordId}`,
    payment_reversed: `/payment/${recordId}`,
    cheque_presented: `/payment/${recordId}`,
    cheque_bounced: `/payment/${recordId}`,
    bounce_charge: `/payment/${recordId}`,
    bounce_charge_waived: `/payment/${recordId}`,
    refund: `/refunds?customerId=${customerId}`,
  };
  return addresses[kind];
}

export function signedRupees(amount: number): string {
  return amount > 0 ? `+${formatRupees(amount)}` : formatRupees(amount);
}

/** "Invoice · INV/26-27/0012" or "Payment · UPI". */
export function useLineName(): (line: StatementLine) => string {
  const { t } = useTranslation('ledger');
  const methodName = useMethodName();
  return ({ kind, reference, cheque }) => {
    const method = PAYMENT_METHODS.find((known) => known === reference);
    return [t(`kind.${kind}`), method ? methodName({ method, cheque }) : reference]
      .filter(Boolean)
      .join(' · ');
  };
}

export function ColumnHeads(): ReactElement {
  const { t } = useTranslation('ledger');
  return (
    <View aria-hidden style={[styles.cells, styles.heads, { backgroundColor: useTheme().hairline }]}>
      <Column grow>
        <Text type="label" ink="secondary">
          {t('details')}
        </Text>
      </Column>
      <Text type="label" ink="secondary" style={styles.figure}>
        {t('debits')}
      </Text>
      <Text type="label" ink="secondary" style={styles.figure}>
        {t('credits')}
      </Text>
      <Text type="label" ink="secondary" style={[styles.figure, styles.balance]}>
        {t('balance')}
      </Text>
    </View>
  );
}

interface StatementRowProps {
  line: StatementLine;
  customerId: string;
  inColumns: boolean;
}

export function StatementRow({ line, customerId, inColumns }: StatementRowProps): ReactElement {
  const format = useFormat();
  const lineName = useLineName();
  const balance = useBalanceWords()(line.balance);
  const { hairline } = useTheme();
  const isCredit = line.amount < 0;
  const entry = (
    <Column gap="none" grow={inColumns}>
      <Text type="value">{lineName(line)}</Text>
      <Text type="caption" ink="secondary">
        {format.day(dayOf(line.at))}
      </Text>
    </Column>
  );
  const amounts = (
    <Column gap="none" align="flex-end">
      <Text type="amount" ink={isCredit ? 'accent' : 'main'}>
        {signedRupees(line.amount)}
      </Text>
      <Text type="caption" ink="secondary" align="right">
        {balance}
      </Text>
    </Column>
  );
  return (
    <Touchable
      onPress={() => router.push(addressOf(line, customerId))}
      style={[styles.cells, styles.row, { borderColor: hairline }]}
    >
      {inColumns ? (
        <>
          {entry}
          <Text style={styles.figure}>{isCredit ? '' : formatAmount(line.amount)}</Text>
          <Text ink="accent" style={styles.figure}>
            {isCredit ? formatAmount(-line.amount) : ''}
          </Text>
          <Text type="value" style={[styles.figure, styles.balance]}>
            {balance}
          </Text>
        </>
      ) : (
        <Beside grow align="center" end={amounts}>
          {entry}
        </Beside>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.sm },
  heads: { paddingVertical: space.sm, borderRadius: radius.sm },
  row: { paddingBottom: space.sm, borderBottomWidth: 1 },
  figure: { width: '19%', textAlign: 'right', fontVariant: ['tabular-nums'] },
  balance: { width: '25%' },
});
