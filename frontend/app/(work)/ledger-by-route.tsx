export { LedgerByRouteScreen as default } from '@/src/features/billing/ledger/by-route-screen';
