// The entries of the dock or the sidebar, whichever the width calls for.
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { useWide } from '@/src/components/layout';
import { type DestinationName, destinationsOf, dockOf, type PlaceIcon } from './destinations';

export interface MenuEntry {
  /** The name of its route file. */
  route: string;
  label: string;
  icon: PlaceIcon;
  group?: string;
}

export interface MenuProps {
  entries: MenuEntry[];
  current: string;
  onOpen: (route: string) => void;
}

/** The screens that belong to each place, by the first part of their address. */
const SCREENS_OF: Partial<Record<DestinationName | 'index', string[]>> = {
  index: ['apps'],
  'my-day': ['visit', 'my-van', 'van-sale'],
  orders: ['order', 'outlet-returns', 'outlet-return'],
  deliveries: ['delivery', 'load-sheet'],
  'standing-orders': ['standing-order', 'round'],
  vans: ['van-load', 'van-trip'],
  routes: ['route'],
  tracking: ['trail'],
  invoices: ['invoice', 'credit-note', 'credit-notes', 'debit-note', 'needs-irn', 'e-way-bills'],
  payments: ['payment', 'card-link', 'refund', 'refunds', 'cheques', 'deposit-slips'],
  purchases: [
    'purchase-bill',
    'purchase-return',
    'purchase-order',
    'purchase-orders',
    'goods-receipt',
    'goods-receipts',
    'supplier',
    'suppliers',
    'supplier-note',
    'supplier-notes',
    'claim',
    'claims',
    'supplier-payment',
    'supplier-payments',
  ],
  ledger: ['statement', 'ledger-by-route', 'reminder', 'reminders'],
  cash: ['cash-holder'],
  'cash-and-bank': ['book', 'expense', 'expenses'],
  reports: ['report', 'tally-ledgers', 'costs'],
  products: [
    'product',
    'goods-received',
    'stock',
    'stock-count',
    'stock-entries',
    'stock-transfer',
    'godowns',
    'batches',
  ],
  customers: ['customer'],
  containers: ['holding'],
  storefront: ['store-settings', 'store-preview', 'listing', 'listings', 'coupon', 'coupons'],
  shipments: ['shipment'],
  returns: ['return'],
  team: ['member'],
  import: ['import-file'],
  settings: ['invoice-settings', 'card-settings', 'close-business'],
};

/** The entry to light for a route. Whatever the menu has no room for is under More. */
export function entryFor(entries: MenuEntry[], routeName: string): string {
  const start = routeName.replace(/\/.*/, '');
  const place = Object.entries(SCREENS_OF).find(([, screens]) => screens.includes(start))?.[0] ?? start;
  return entries.some(({ route }) => route === place) ? place : 'more';
}

export function useMenu(): MenuEntry[] {
  const { t } = useTranslation('navigation');
  const { business } = useMember();
  const places = useWide() ? destinationsOf(business) : dockOf(business);
  return [
    { route: 'index', label: t('home'), icon: 'grid' },
    ...places.map(({ name, icon, group }) => ({
      route: name,
      label: t(name),
      icon,
      group: t(`group.${group}`),
    })),
    { route: 'more', label: t('more'), icon: 'ellipsis-horizontal-circle' },
  ];
}
