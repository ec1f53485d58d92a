// Who may do what. The server guards every request with this table and the app hides buttons by it.
export const ROLES = ['owner', 'store_manager', 'accountant', 'salesperson', 'delivery'] as const;
export type Role = (typeof ROLES)[number];

// The Owner may do everything. Where a role reaches only its own records, the feature narrows the rows.
const GRANTS = {
  member: ['store_manager', 'accountant', 'salesperson', 'delivery'],
  'business.manage': [],
  'staff.list': ['store_manager'],
  'products.read': ['store_manager', 'accountant', 'salesperson'],
  'products.manage': ['store_manager'],
  'customers.read': ['store_manager', 'accountant', 'salesperson'],
  'customers.add': ['store_manager', 'accountant', 'salesperson'],
  'customers.manage': ['store_manager', 'accountant'],
  'orders.read': ['store_manager', 'accountant', 'salesperson'],
  'orders.create': ['store_manager', 'salesperson'],
  'orders.manage': ['store_manager'],
  'routes.read': ['store_manager', 'salesperson'],
  'routes.manage': ['store_manager'],
  'duty.work': ['salesperson'],
  'returns.record': ['store_manager', 'salesperson', 'delivery'],
  'tracking.read': ['store_manager'],
  'deliveries.work': ['store_manager', 'delivery'],
  'deliveries.manage': ['store_manager'],
  'cash.receive': ['store_manager', 'accountant'],
  'store.manage': ['store_manager'],
  'invoices.manage': ['accountant'],
  'reports.read': ['accountant'],
  'payments.collect': ['accountant', 'salesperson'],
  'payments.manage': ['accountant'],
  'suppliers.read': ['store_manager', 'accountant'],
  'goods.receive': ['store_manager', 'accountant'],
  'purchases.manage': ['accountant'],
  'costs.read': ['accountant'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof GRANTS;

export function may(role: Role, permission: Permission): boolean {
  const granted: Role[] = GRANTS[permission];
  return role === 'owner' || granted.includes(role);
}
