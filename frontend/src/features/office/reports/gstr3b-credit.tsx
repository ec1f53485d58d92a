// The buying side of GSTR-3B: what is left to pay, tables 4 and 5, and the credit brought forward.
import { type Gstr3bFigures, openingCredit, reportApi } from '@pedhi/core/api/office/reports';
import { type Month, monthOf } from '@pedhi/core/rules/calendar';
import { type PeriodName, taxPeriod } from '@pedhi/core/rules/tax-periods';
import { UNTAXED_PURCHASES } from '@pedhi/core/rules/input-credit';
import { formatRupees } from '@pedhi/core/rules/money';
import { allHeads, type ByHead, type Head, HEADS } from '@pedhi/core/rules/set-off';
import { stateTaxName } from '@pedhi/core/rules/states';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { FormDialog } from '@/src/components/form/form-dialog';
import { MoneyField } from '@/src/components/form/number-fields';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Column, Divider, Row } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { Tile, Tiles } from '@/src/components/tile';
import { useFormat } from '@/src/i18n/use-format';
import { LARGE_TEXT } from '@/src/theme/use-text-scale';
import { openRegister } from './return-links';

const ROWS_OF_TABLE_4 = [
  ['available', ['goods', 'expenses', 'blocked', 'reclaimed', 'notes']],
  ['reversedForGood', ['blocked', 'writtenOff', 'exemptShare']],
  ['reversedForNow', ['unpaid']],
  ['net', []],
] as const;

const CLAIMED_ON = [
  ['purchase-register', 'seePurchases'],
  ['expense-register', 'seeExpenses'],
] as const;

function useHeadName(): (head: Head) => string {
  const { stateCode } = useMember().business;
  return (head) => (head === 'sgst' ? stateTaxName(stateCode) : head.toUpperCase());
}

function HeadsCard({
  label,
  tax,
  children,
}: {
  label: string;
  tax: ByHead;
  children?: ReactNode;
}): ReactElement {
  const headName = useHeadName();
  return (
    <Card>
      <Column gap="sm" role="group" aria-label={label}>
        <Row spread wrap>
          <Text type="value">{label}</Text>
          <Text type="amount" maxFontSizeMultiplier={LARGE_TEXT}>
            {formatRupees(allHeads(tax))}
          </Text>
        </Row>
        {HEADS.some((head) => tax[head]) &&
          HEADS.map((head) => <Fact key={head} label={headName(head)} value={formatRupees(tax[head])} />)}
        {children}
      </Column>
    </Card>
  );
}

function OpeningDialog({
  figures,
  month,
  onClose,
}: {
  figures: Gstr3bFigures;
  month: Month;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['inputCredit', 'common']);
  const format = useFormat();
  const headName = useHeadName();
  const write = useWrite();
  const form = useSchemaForm(openingCredit, figures.broughtForward);
  const save = (credit: ByHead | null): Promise<unknown> =>
    write(reportApi.setOpeningCredit, { month, credit });
  return (
    <FormDialog
      title={t('broughtForward')}
      message={t('openingMessage', { month: format.month(month) })}
      confirmLabel={t('common:save')}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      {HEADS.map((head) => (
        <MoneyField key={head} name={head} label={headName(head)} blank={0} />
      ))}
      {figures.openingGiven && (
        <Button kind="quiet" label={t('dropOpening')} onPress={() => save(null).then(onClose)} />
      )}
    </FormDialog>
  );
}

export function TaxOutcome({ figures }: { figures: Gstr3bFigures }): ReactElement {
  const { t } = useTranslation('inputCredit');
  return (
    <Tiles>
      <Tile
        tone="warning"
        icon="cash"
        label={t('cashToPay')}
        value={formatRupees(allHeads(figures.cashToPay))}
      />
      <Tile
        tone="accent"
        icon="arrow-redo"
        label={t('creditLeft')}
        value={formatRupees(allHeads(figures.creditLeft))}
      />
    </Tiles>
  );
}

export function CreditTables({
  figures,
  period,
}: {
  figures: Gstr3bFigures;
  period: PeriodName;
}): ReactElement {
  const { t } = useTranslation(['inputCredit', 'reports']);
  const headName = useHeadName();
  const [editing, setEditing] = useState(false);
  const { credit, creditParts, untaxedPurchases, writtenOffUnbilled, used, overpaidEarlier } = figures;
  const payments = HEADS.flatMap((from) => HEADS.map((tax) => ({ from, tax, amount: used[from][tax] })));
  const untaxed = UNTAXED_PURCHASES.filter((kind) => untaxedPurchases[kind] !== 0);
  return (
    <>
      <Section title={t('table4')}>
        {ROWS_OF_TABLE_4.map(([row, allParts]) => {
          const parts = allParts.filter((part) => allHeads(creditParts[part]) !== 0);
          return (
            <HeadsCard key={row} label={t(`row.${row}`)} tax={credit[row]}>
              {parts.length > 0 && <Divider />}
              {parts.map((part) => (
                <Fact
                  key={part}
                  label={t(`part.${part}`)}
                  value={formatRupees(allHeads(creditParts[part]))}
                />
              ))}
            </HeadsCard>
          );
        })}
        <Row wrap>
          {CLAIMED_ON.map(([register, label]) => (
            <Button
              key={register}
              compact
              kind="second"
              icon="list"
              label={t(`reports:${label}`)}
              onPress={() => openRegister(period, register, { claimed: 'true' })}
            />
          ))}
        </Row>
        {writtenOffUnbilled > 0 && (
          <Notice tone="warning" message={t('unbilled', { count: writtenOffUnbilled })} />
        )}
      </Section>
      {untaxed.length > 0 && (
        <Section title={t('table5')}>
          <Card gap="sm">
            {untaxed.map((kind) => (
              <Fact key={kind} label={t(`untaxed.${kind}`)} value={formatRupees(untaxedPurchases[kind])} />
            ))}
          </Card>
        </Section>
      )}
      <Section title={t('table6')}>
        <HeadsCard label={t('broughtForward')} tax={figures.broughtForward}>
          {!figures.filedAt && (
            <Button compact kind="second" label={t('setOpening')} onPress={() => setEditing(true)} />
          )}
        </HeadsCard>
        <HeadsCard label={t('due')} tax={figures.due}>
          {allHeads(overpaidEarlier) > 0 && (
            <Fact label={t('overpaid')} value={formatRupees(allHeads(overpaidEarlier))} />
          )}
          {payments.some(({ amount }) => amount > 0) && <Divider />}
          {payments.map(
            ({ from, tax, amount }) =>
              amount > 0 && (
                <Fact
                  key={from + tax}
                  label={t('paidFrom', { from: headName(from), tax: headName(tax) })}
                  value={formatRupees(amount)}
                />
              ),
          )}
        </HeadsCard>
        <HeadsCard label={t('cashToPay')} tax={figures.cashToPay} />
        <HeadsCard label={t('creditLeft')} tax={figures.creditLeft} />
      </Section>
      {editing && (
        <OpeningDialog
          figures={figures}
          month={monthOf(taxPeriod(period).first)}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
