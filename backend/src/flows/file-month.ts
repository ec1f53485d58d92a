// Marks a month as filed, and keeps its input credit as it then stands.
import type { Filing } from '@pedhi/core/api/billing/filed-months';
import type { Month } from '@pedhi/core/rules/calendar';
import { chargesGst } from '@pedhi/core/rules/pricing';
import type { Scope } from '../db/scope.ts';
import { markFiled } from '../features/billing/invoices/filed-months.ts';
import { creditToFile } from '../features/office/reports/credit-ledger.ts';

export function fileMonth(scope: Scope, month: Month): Promise<Filing> {
  return markFiled(scope, month, async () =>
    chargesGst(scope.business) ? creditToFile(scope, month) : null,
  );
}
