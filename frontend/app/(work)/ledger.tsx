export { LedgerScreen as default } from '@/src/features/billing/ledger/ledger-screen';
