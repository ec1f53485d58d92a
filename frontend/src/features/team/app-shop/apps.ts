// How each app looks, whom it is for, and the places it leads to.
import type { AppKey } from '@pedhi/core/rules/apps';
import { type Role, ROLES } from '@pedhi/core/rules/roles';
import type { IconName } from '@/src/components/icon';
import type { DestinationName } from '@/src/navigation/destinations';
import type { Tone } from '@/src/theme/tokens';

interface AppProfile {
  icon: IconName;
  tone: Tone;
  /** Who has its tile on Home. */
  roles: readonly Role[];
  places: DestinationName[];
}

const BILLING: DestinationName[] = ['invoices', 'payments', 'ledger', 'reports', 'customers'];

export const APPS: Record<AppKey, AppProfile> = {
  distribution: {
    icon: 'bus',
    tone: 'accent',
    roles: ROLES,
    places: [
      'my-day',
      'orders',
      'deliveries',
      'standing-orders',
      'routes',
      'tracking',
      'products',
      'containers',
      ...BILLING,
      'cash',
    ],
  },
  ecommerce: {
    icon: 'storefront',
    tone: 'violet',
    roles: ['owner', 'store_manager', 'accountant'],
    places: ['storefront', 'shipments', 'returns', 'orders', 'products', ...BILLING],
  },
  gst_invoicing: { icon: 'receipt', tone: 'info', roles: ['owner', 'accountant'], places: BILLING },
};
