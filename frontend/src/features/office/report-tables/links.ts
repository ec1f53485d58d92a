// Opens what is behind a report's row.
import type { ReportLink } from '@pedhi/core/api/office/report-tables';
import { router } from 'expo-router';

const PATHS: Record<ReportLink['kind'], string> = {
  report: '/report/:id',
  invoice: '/invoice/:id',
  credit_note: '/credit-note/:id',
  order: '/order/:id',
  payment: '/payment/:id',
  purchase_bill: '/purchase-bill/:id',
  supplier_note: '/supplier-note/:id',
  supplier_payment: '/supplier-payment/:id',
  expense: '/expense/:id',
  product: '/product/:id',
  holding: '/holding/:id',
  money_account: '/book/:id',
  customer_statement: '/statement/:id',
  supplier_statement: '/supplier/:id/statement',
};

export function openLink({ kind, id, query }: ReportLink): void {
  router.push({ pathname: PATHS[kind].replace(':id', id), params: query });
}
