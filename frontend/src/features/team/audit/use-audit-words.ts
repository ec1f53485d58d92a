// Puts an audit entry's raw values (paise, a role, the name of a setting) into the user's words.
import type { AuditAction, AuditEntry } from '@pedhi/core/api/team/audit';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import { useTranslation } from 'react-i18next';
import { monthName } from '@/src/features/team/businesses/business-fields';
import { useFormat } from '@/src/i18n/use-format';

type Word = (raw: string) => string;

const asTyped: Word = (raw) => raw;
const number =
  (word: (value: number) => string): Word =>
  (raw) =>
    Number.isNaN(Number(raw)) ? raw : word(Number(raw));
const rupees = number(formatRupees);
const quantity = number(formatQuantity);
const percent: Word = (raw) => `${raw}%`;
const listOf =
  (word: Word): Word =>
  (raw) =>
    raw.split(',').map(word).join(', ');

export function useAuditWords(): (entry: AuditEntry) => { subject: string; change: string } {
  const { t } = useTranslation(['audit', 'common', 'businesses']);
  const format = useFormat();
  const named =
    (prefix: string): Word =>
    (raw) =>
      t(`${prefix}.${raw}`, { defaultValue: raw });
  const role = named('common:role');

  const subjects: Partial<Record<AuditAction, Word>> = {
    app_installed: named('common:app'),
    app_uninstalled: named('common:app'),
    settings_changed: named('audit:setting'),
    records_imported: named('audit:records'),
    records_exported: named('audit:records'),
    expense_corrected: named('expenses:category'),
    expense_cancelled: named('expenses:category'),
    transfer_cancelled: format.day,
    opening_balance_changed: named('common:method'),
    opening_credit_changed: format.month,
    month_filed: format.month,
    month_reopened: format.month,
  };
  const settings: Record<string, Word> = {
    stateCode: format.state,
    fyStartMonth: number((month) => monthName(format, month)),
    composition: named('audit:switch'),
    invoiceOnDispatch: named('audit:switch'),
    eInvoicing: named('audit:switch'),
    equalHalves: named('audit:switch'),
    open: named('audit:switch'),
    cashOnDelivery: named('audit:switch'),
    shippingCharge: rupees,
    freeShippingAbove: rupees,
    gstRates: listOf(percent),
    tradeFeatures: listOf(named('businesses:feature')),
  };
  const values: Partial<Record<AuditAction, Word>> = {
    member_invited: role,
    role_changed: role,
    member_removed: role,
    price_changed: rupees,
    cost_given: rupees,
    price_includes_tax_changed: named('audit:switch'),
    gst_rate_changed: percent,
    customer_price_changed: rupees,
    order_price_set: rupees,
    order_changed: rupees,
    list_price_changed: rupees,
    list_percent_changed: percent,
    stock_received: quantity,
    stock_counted: quantity,
    stock_set_aside: quantity,
    stock_transferred: quantity,
    stock_written_off: quantity,
    payment_reversed: rupees,
    bounce_charge_waived: rupees,
    credit_limit_changed: rupees,
    opening_dues_changed: rupees,
    credit_note_issued: rupees,
    debit_note_issued: rupees,
    refund_made: rupees,
    purchase_bill_corrected: rupees,
    purchase_bill_cancelled: rupees,
    supplier_note_cancelled: rupees,
    claim_closed: rupees,
    claim_cancelled: rupees,
    supplier_payment_reversed: rupees,
    supplier_opening_changed: rupees,
    expense_corrected: rupees,
    expense_cancelled: rupees,
    transfer_cancelled: rupees,
    opening_balance_changed: rupees,
    opening_credit_changed: rupees,
    records_imported: number((count) => t('rows', { count })),
  };

  return ({ action, subject, before, after }) => {
    const word = (action === 'settings_changed' ? settings[subject] : values[action]) ?? asTyped;
    // A value that was set or cleared still shows both a before and an after.
    const sides = [before, after].filter(
      (raw) => raw !== null || (action.endsWith('_changed') && before !== after),
    );
    return {
      subject: (subjects[action] ?? asTyped)(subject),
      change: sides.map((raw) => (raw ? word(raw) : t('none'))).join(' → '),
    };
  };
}
