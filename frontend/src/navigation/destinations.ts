// Every place in the app, who may go there, and which places each role keeps on its dock.
import type { TradeFeature } from '@pedhi/core/api/team/businesses';
import { ANY_APP, type AppKey, DISTRIBUTION, ECOMMERCE, GOODS_APPS, hasApp } from '@pedhi/core/rules/apps';
import { may, type Permission, type Role } from '@pedhi/core/rules/roles';
import type { Workplace } from '@/src/auth/session';
import type { IconName } from '@/src/components/icon';

export const GROUPS = ['sales', 'money', 'catalogue', 'store', 'business'] as const;

/** An icon that has an outline twin, for when its place is not the current one. */
export type PlaceIcon = { [Name in IconName]: `${Name}-outline` extends IconName ? Name : never }[IconName];

interface Rule {
  icon: PlaceIcon;
  group: (typeof GROUPS)[number];
  needs: Permission;
  apps?: readonly AppKey[];
  feature?: TradeFeature;
}

// Each key is a route file in app/(work), and a name and hint in the navigation strings.
const RULES = {
  'my-day': { icon: 'sunny', group: 'sales', needs: 'duty.work', apps: DISTRIBUTION },
  orders: { icon: 'cart', group: 'sales', needs: 'orders.read', apps: GOODS_APPS },
  deliveries: { icon: 'car', group: 'sales', needs: 'deliveries.work', apps: GOODS_APPS },
  'standing-orders': {
    icon: 'repeat',
    group: 'sales',
    needs: 'orders.manage',
    apps: DISTRIBUTION,
    feature: 'standing_orders',
  },
  schemes: { icon: 'gift', group: 'sales', needs: 'products.read', apps: GOODS_APPS, feature: 'schemes' },
  vans: { icon: 'bus', group: 'sales', needs: 'routes.manage', apps: DISTRIBUTION, feature: 'godowns' },
  routes: { icon: 'map', group: 'sales', needs: 'routes.manage', apps: DISTRIBUTION },
  tracking: { icon: 'navigate', group: 'sales', needs: 'tracking.read', apps: DISTRIBUTION },
  invoices: { icon: 'receipt', group: 'money', needs: 'invoices.manage', apps: ANY_APP },
  payments: { icon: 'wallet', group: 'money', needs: 'payments.collect', apps: ANY_APP },
  purchases: {
    icon: 'bag-handle',
    group: 'money',
    needs: 'goods.receive',
    apps: GOODS_APPS,
    feature: 'buying',
  },
  ledger: { icon: 'book', group: 'money', needs: 'reports.read', apps: ANY_APP },
  cash: { icon: 'cash', group: 'money', needs: 'member', apps: GOODS_APPS },
  'cash-and-bank': {
    icon: 'business',
    group: 'money',
    needs: 'costs.read',
    apps: ANY_APP,
    feature: 'buying',
  },
  reports: { icon: 'bar-chart', group: 'money', needs: 'reports.read', apps: ANY_APP },
  products: { icon: 'cube', group: 'catalogue', needs: 'products.read', apps: GOODS_APPS },
  customers: { icon: 'people', group: 'catalogue', needs: 'customers.read', apps: ANY_APP },
  containers: {
    icon: 'swap-horizontal',
    group: 'catalogue',
    needs: 'customers.manage',
    apps: DISTRIBUTION,
    feature: 'containers',
  },
  storefront: { icon: 'storefront', group: 'store', needs: 'store.manage', apps: ECOMMERCE },
  shipments: { icon: 'paper-plane', group: 'store', needs: 'store.manage', apps: ECOMMERCE },
  returns: { icon: 'arrow-undo', group: 'store', needs: 'store.manage', apps: ECOMMERCE },
  team: { icon: 'person-add', group: 'business', needs: 'business.manage' },
  'app-shop': { icon: 'apps', group: 'business', needs: 'member' },
  import: { icon: 'cloud-upload', group: 'business', needs: 'customers.manage', apps: ANY_APP },
  settings: { icon: 'settings', group: 'business', needs: 'business.manage' },
  audit: { icon: 'shield-checkmark', group: 'business', needs: 'business.manage' },
  sync: { icon: 'sync', group: 'business', needs: 'member', apps: GOODS_APPS },
} satisfies Record<string, Rule>;

export type DestinationName = keyof typeof RULES;

export interface Destination extends Rule {
  name: DestinationName;
}

export function destinationsOf({ role, apps, tradeFeatures }: Workplace): Destination[] {
  return Object.entries<Rule>(RULES)
    .filter(
      ([, rule]) =>
        may(role, rule.needs) &&
        hasApp(apps, rule.apps) &&
        (!rule.feature || tradeFeatures.includes(rule.feature)),
    )
    .map(([name, rule]) => ({ ...rule, name: name as DestinationName }));
}

const DOCK_SIZE = 3;
const DOCK_CHOICES: Record<Role, DestinationName[]> = {
  owner: ['orders', 'deliveries', 'invoices', 'payments', 'reports', 'app-shop', 'team'],
  store_manager: ['orders', 'deliveries', 'standing-orders', 'products'],
  accountant: ['invoices', 'payments', 'reports'],
  salesperson: ['my-day', 'orders', 'payments'],
  delivery: ['deliveries', 'cash', 'sync'],
};

export function dockOf(business: Workplace): Destination[] {
  const open = destinationsOf(business);
  // A business that only sells online sends parcels more often than its own staff.
  const choices = DOCK_CHOICES[business.role].map((name) =>
    name === 'deliveries' && business.role !== 'delivery' && !hasApp(business.apps, DISTRIBUTION)
      ? 'shipments'
      : name,
  );
  return choices
    .flatMap((name) => open.filter((destination) => destination.name === name))
    .slice(0, DOCK_SIZE);
}
