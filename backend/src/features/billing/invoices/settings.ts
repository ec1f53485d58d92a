// Reads and changes a business's invoice settings.
import {
  type InvoiceSettings,
  type InvoiceSettingsChanges,
  refuseInvoiceSettings,
  versionedInvoiceSettings,
} from '@pedhi/core/api/billing/invoice-settings';
import { requireVersion } from '@pedhi/core/api/versions';
import { startOfDay } from '@pedhi/core/rules/calendar';
import { DEFAULT_INVOICE_PREFIX, documentNumber } from '@pedhi/core/rules/numbering';
import { desc, eq, lte } from 'drizzle-orm';
import { counters } from '../../../db/schema/counters.ts';
import { invoiceSettings } from '../../../db/schema/invoice-settings.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import type { Scope } from '../../../db/scope.ts';
import { auditSettings } from '../../team/audit/audit.ts';
import { nextNumber } from '../../team/businesses/counters.ts';
import { currentYear, seriesOf } from './numbers.ts';

export type StoredSettings = Omit<typeof invoiceSettings.$inferSelect, 'businessId'>;

const DEFAULTS: StoredSettings = {
  prefix: DEFAULT_INVOICE_PREFIX,
  dueDays: 15,
  invoiceOnDispatch: false,
  eInvoicing: false,
  eInvoicingSince: null,
  upiId: null,
  bankName: null,
  accountName: null,
  accountNumber: null,
  ifsc: null,
  terms: null,
};

export async function invoiceSettingsOf({ db }: Scope): Promise<StoredSettings> {
  const [stored] = await db.select().from(invoiceSettings);
  return stored ?? DEFAULTS;
}

export async function describeSettings(scope: Scope): Promise<InvoiceSettings & StoredSettings> {
  const { db, today } = scope;
  const financialYear = currentYear(scope);
  const [latest] = await db
    .select({ financialYear: invoices.financialYear })
    .from(invoices)
    .where(lte(invoices.issuedOn, today))
    .orderBy(desc(invoices.issuedOn))
    .limit(1);
  const [counter] = await db
    .select()
    .from(counters)
    .where(eq(counters.series, seriesOf(scope, 'invoice')));
  return {
    ...(await invoiceSettingsOf(scope)),
    financialYear,
    nextSequence: (counter?.last ?? 0) + 1,
    numberingFixed: latest?.financialYear === financialYear,
  };
}

export async function changeSettings(
  scope: Scope,
  { version, ...changes }: InvoiceSettingsChanges & { version?: number },
): Promise<void> {
  const series = seriesOf(scope, 'invoice');
  // Holding the counter keeps the year's first invoice from being issued in the middle of this.
  await nextNumber(scope, series, { count: 0 });
  const current = await describeSettings(scope);
  requireVersion(versionedInvoiceSettings, current, version);
  const { financialYear, nextSequence, numberingFixed, eInvoicingSince, ...stored } = current;
  const { firstNumber = nextSequence, ...settings } = { ...stored, ...changes };

  if (settings.prefix !== stored.prefix || firstNumber !== nextSequence) {
    if (numberingFixed) throw refuseInvoiceSettings.numbering_fixed();
    if (!documentNumber(settings.prefix, financialYear, firstNumber))
      throw refuseInvoiceSettings.number_too_long();
    await nextNumber(scope, series, { count: firstNumber - nextSequence });
  }
  const saved = {
    ...settings,
    eInvoicingSince: eInvoicingSince ?? (settings.eInvoicing ? startOfDay(scope.today) : null),
  };
  await scope.db
    .insert(invoiceSettings)
    .values(saved)
    .onConflictDoUpdate({ target: invoiceSettings.businessId, set: saved });
  const names = [...(Object.keys(stored) as (keyof typeof stored)[]), 'firstNumber' as const];
  await auditSettings(scope, names, { ...stored, firstNumber: nextSequence }, { ...settings, firstNumber });
}
