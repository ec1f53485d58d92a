// The icon of each kind of expense.
import type { ExpenseCategory } from '@pedhi/core/rules/expenses';
import type { IconName } from '@/src/components/icon';

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  wages: 'people',
  rent: 'home',
  fuel: 'speedometer',
  vehicle: 'car',
  freight: 'bus',
  electricity: 'flash',
  phone: 'call',
  packing: 'cube',
  repairs: 'construct',
  office: 'print',
  food: 'cafe',
  advertising: 'megaphone',
  fees: 'briefcase',
  bank_charges: 'card',
  other: 'pricetag',
};
