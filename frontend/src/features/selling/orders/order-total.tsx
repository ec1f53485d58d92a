// The running total under the order form. It opens the tax, the bill discount and the note.
import { creditExcess } from '@pedhi/core/rules/credit-limit';
import { formatRupees } from '@pedhi/core/rules/money';
import { chargesGst } from '@pedhi/core/rules/pricing';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useCan, useMember } from '@/src/auth/use-session';
import { Button, IconButton } from '@/src/components/button';
import { Dialog } from '@/src/components/dialog';
import { TextField } from '@/src/components/form/text-field';
import { Column, Row } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';
import { SaleTotals } from '@/src/components/sale-summary';
import { Text } from '@/src/components/text';
import { DiscountField } from './discount-field';
import type { OrderSheet } from './use-order-sheet';

export function OrderTotal({
  sheet,
  saveButton,
}: {
  sheet: OrderSheet;
  saveButton: ReactElement;
}): ReactElement {
  'use memo';
  const { t } = useTranslation(['orders', 'common']);
  const { business } = useMember();
  const taxed = chargesGst(business);
  const manages = useCan()('orders.manage');
  const [open, setOpen] = useState(false);
  const lines = useStore(sheet.cart, (cart) => cart.lines);
  const [billDiscount, billDiscountPercent, note] = useWatch({
    control: sheet.form.control,
    name: ['billDiscount', 'billDiscountPercent', 'note'],
  });
  const sale = sheet.price(lines, { billDiscount, billDiscountPercent });
  const extras = t(manages ? 'discountAndNote' : 'common:note');
  const overDiscounted = sale.overDiscounted && <Notice tone="warning" message={t('overDiscounted')} />;
  const { customer, terms } = sheet;
  const excess =
    business.tradeFeatures.includes('credit_limits') &&
    customer &&
    terms &&
    creditExcess({ ...customer, unbilled: terms.unbilled }, sale.total);
  const close = (): void => setOpen(false);

  return (
    <>
      {overDiscounted}
      {excess && (
        <Text type="caption" ink="warning" role="status">
          {t(manages ? 'overLimit' : 'overLimitHeld', { amount: formatRupees(excess.owed - excess.limit) })}
        </Text>
      )}
      <Row wrap>
        <Column gap="none" role="group" aria-label={t('common:total')}>
          <Text type="figure">{formatRupees(sale.total)}</Text>
          <Text type="caption" ink="secondary">
            {`${t('common:itemCount', { count: sale.lines.length })} · ${t(taxed ? 'withGst' : 'noGst')}`}
          </Text>
        </Column>
        <Row style={styles.buttons}>
          <IconButton
            icon={manages ? 'pricetag-outline' : 'chatbox-outline'}
            kind={sale.billDiscount || note ? 'second' : 'quiet'}
            label={extras}
            onPress={() => setOpen(true)}
          />
          {saveButton}
        </Row>
      </Row>
      {open && (
        <Dialog title={extras} onClose={close} footer={<Button label={t('common:done')} onPress={close} />}>
          {manages && (
            <DiscountField
              name="billDiscount"
              label={t('billDiscount')}
              hint={taxed ? t('billDiscountHint') : undefined}
            />
          )}
          {overDiscounted}
          <TextField name="note" label={t('common:note')} optional multiline />
          <SaleTotals sale={sale} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { marginLeft: 'auto' } });
